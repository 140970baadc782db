import { createInstance, type i18n } from 'i18next';
import { account } from './en/account';
import { common } from './en/common';
import { desk } from './en/desk';
import { garageSetup } from './en/garageSetup';
import { parking } from './en/parking';

const en = {
  translation: { ...common, ...account, ...parking, ...garageSetup, ...desk },
};

// A key that does not exist is then a type error.
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  // Nothing here becomes HTML, so nothing needs escaping.
  instance.init({
    lng: 'en',
    resources: { en },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
