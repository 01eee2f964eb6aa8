// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { withLatinDigits } from '@rowlark/core';
import { createInstance, type i18n } from 'i18next';
import * as en from '../../locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The texts are English; `locale` decides how the numbers within them are written. */
export function createI18n(locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: { ...en } } },
    initAsync: false,
    // React never treats text as markup, so escaping would only garble it.
    interpolation: { escapeValue: false },
  });
  const numbers = new Intl.NumberFormat(locale);
  instance.services.formatter?.add('number', (value: number) => withLatinDigits(numbers.format(value)));
  return instance;
}
