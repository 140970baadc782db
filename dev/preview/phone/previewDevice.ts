import type { Device } from '../../../src/device/Device';
import { readCondition } from '../conditions';
import { PLACES } from '../places';
import { StreetMap } from './StreetMap';
import { DateTimePicker, HostedPage, PdfView, Scanner } from './views';

function download(file: { uri: string; name: string }): void {
  Object.assign(document.createElement('a'), {
    href: file.uri,
    download: file.name,
  }).click();
}

/** The browser, standing in for a phone. */
export const previewDevice: Device = {
  Scanner,
  Map: StreetMap,
  HostedPage,
  PdfView,
  DateTimePicker,
  keychain: {
    read: async () => JSON.parse(localStorage.getItem('keychain') ?? 'null'),
    write: async tokens =>
      localStorage.setItem('keychain', JSON.stringify(tokens)),
    clear: async () => localStorage.removeItem('keychain'),
  },
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  permissions: {
    check: async name => readCondition(name),
    request: async name => readCondition(name),
    openSettings: async () =>
      alert('Change the permission in the controls beside the phone.'),
  },
  files: {
    cache: async (name, content) => ({
      name,
      uri: URL.createObjectURL(content),
      mimeType: content.type,
    }),
    clearCache: async () => {},
    share: async file => download(file),
    async save(file) {
      download(file);
      return true;
    },
  },
  region: { country: 'US', timezone: 'America/Chicago' },
  onNetworkChange(listener) {
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
  locate: async () =>
    PLACES[readCondition('position')] ?? Promise.reject(new Error('No fix')),
  pickPhotos: limit =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
      });
      input.onchange = input.oncancel = () =>
        resolve(Array.from(input.files ?? []).slice(0, limit));
      input.click();
    }),
};
