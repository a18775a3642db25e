import { createInstance } from 'i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // Said outright, or every lookup would guess at them from its key.
  keySeparator: '.',
  nsSeparator: ':',
  // Nothing here is HTML: React renders these strings as text.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en');
