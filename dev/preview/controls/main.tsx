import { createRoot } from 'react-dom/client';
import { Controls } from './Controls';

createRoot(document.querySelector('aside') as HTMLElement).render(<Controls />);
