import { getLocales } from 'expo-localization';

import { findCurrencies } from '@/domain/accounts/currency-search';
import { CURRENCIES } from '@/domain/currencies';

/** A browser tells only its region. A national currency's code starts with its country's. */
export function deviceCurrency(): string {
  const [{ regionCode }] = getLocales();
  if (!regionCode) return '';
  const country = new Intl.DisplayNames('en', { type: 'region' }).of(regionCode) ?? regionCode;
  const national = CURRENCIES.find(({ code }) => code.startsWith(regionCode));
  return (national ?? findCurrencies(country, '')[0])?.code ?? '';
}
