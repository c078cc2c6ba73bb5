import { getLocales } from 'expo-localization';

import { getDeviceLocalization } from './device-localization';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('uses the preferred locale and its currency', () => {
  getLocales.mockReturnValue([{ languageTag: 'de-DE', currencyCode: 'EUR' }]);
  expect(getDeviceLocalization()).toEqual({ locale: 'de-DE', currency: 'EUR' });
});

test('uses USD when the region has no currency', () => {
  getLocales.mockReturnValue([{ languageTag: 'eo', currencyCode: null }]);
  expect(getDeviceLocalization().currency).toBe('USD');
});
