import './plural-rules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { moneyText, numberText } from '../format';
import { en } from './en/all';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  // React never reads text as markup, so escaping would only garble names such as O'Neil.
  interpolation: { escapeValue: false },
});

i18next.services.formatter?.add('number', numberText);
i18next.services.formatter?.add(
  'money',
  (amountMinor: number, _language, { currency }: { currency: string }) =>
    moneyText(amountMinor, currency),
);
