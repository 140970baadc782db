import { createRoot } from 'react-dom/client';
import { App } from '../../../App';
import { version } from '../../../package.json';
import { readCondition } from '../conditions';
import { previewDevice } from './previewDevice';

const realFetch = window.fetch;
window.fetch = (input, init) =>
  readCondition('network') === 'up'
    ? realFetch(input, init)
    : Promise.reject(new TypeError('The network is down'));

createRoot(document.querySelector('main') as HTMLElement).render(
  <App
    device={previewDevice}
    settings={{ apiUrl: location.origin, version }}
  />,
);
