import { printWelcome, startDevApi } from './startDevApi';

printWelcome(await startDevApi());
