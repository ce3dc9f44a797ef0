import { getLocales } from 'expo-localization';

import { type Day, dayAt } from '@/domain/days';

const [{ languageCode, languageTag, regionCode }] = getLocales();

/** Numbers and dates follow the device's region, which a phone sets apart from its language. */
export const deviceLocale: string =
  languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;

export function utcOffsetMinutes(): number {
  return -new Date().getTimezoneOffset();
}

export function today(): Day {
  return dayAt(Date.now(), utcOffsetMinutes());
}
