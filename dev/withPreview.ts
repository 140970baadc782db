import { printWelcome, startDevApi } from './startDevApi';
import { startPreview } from './startPreview';

const PREVIEW_PORT = 5173;

const api = await startDevApi();
const preview = await startPreview(api, PREVIEW_PORT);
printWelcome(api, preview.url);
