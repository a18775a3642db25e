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
  // Nothing here is HTML: React renders these strings as text.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en');
