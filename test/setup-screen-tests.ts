import 'react-native-gesture-handler/jestSetup';

import { Alert } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// These views are drawn by SwiftUI, Compose or a symbol font, none of which runs under Jest.
jest.mock('@expo/ui/community/menu', () => ({
  MenuView: jest.requireActual('./system-controls/fake-menu-view').FakeMenuView,
}));
jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: 'DateTimePicker' }));
jest.mock('expo-symbols', () => ({
  SymbolView: 'SymbolView',
  unstable_getMaterialSymbolSourceAsync: async () => null,
}));

// Jest has no layout, so FlashList is given a viewport that holds 40 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 50 }),
  };
});

beforeEach(() => {
  jest.spyOn(Alert, 'alert').mockReset();
});
