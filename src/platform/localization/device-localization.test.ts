import { getLocales, type Locale } from 'expo-localization';

import { getDeviceLocalization } from './device-localization';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('uses the preferred locale and its currency', () => {
  jest
    .mocked(getLocales)
    .mockReturnValue([{ languageTag: 'de-DE', currencyCode: 'EUR' } as Locale]);
  expect(getDeviceLocalization()).toEqual({ locale: 'de-DE', currency: 'EUR' });
});

test('uses USD when the region has no currency', () => {
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'eo', currencyCode: null } as Locale]);
  expect(getDeviceLocalization().currency).toBe('USD');
});
