import { AppState } from 'react-native';

import { deviceAppState } from './device-app-state';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('reports the native status %s as %s', (nativeStatus, expectedStatus) => {
  const listener = jest.fn();
  deviceAppState.subscribe(listener);
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](nativeStatus);
  expect(listener).toHaveBeenCalledWith(expectedStatus);
});
