import { getLocales } from 'expo-localization';

import type { Localization } from './localization';

export function getDeviceLocalization(): Localization {
  const [{ languageTag, currencyCode }] = getLocales();
  return { locale: languageTag, currency: currencyCode ?? 'USD' };
}
