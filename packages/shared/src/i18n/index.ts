import { createInstance, type TFunction } from 'i18next';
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

const translate = i18n.getFixedT('en') as (key: string, values?: object) => string;
const fixedTexts = new Map<string, string>();

/** A long report asks for the same few words on every row, so a text without values is looked up only once. */
export const t = ((key: string, values?: object): string => {
  if (values) return translate(key, values);
  const text = fixedTexts.get(key) ?? translate(key);
  fixedTexts.set(key, text);
  return text;
}) as TFunction;
