import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { NativeTabs } from 'expo-router/native-tabs';
import { Platform } from 'react-native';

import { isSheetRoute, TABS, TABS_ROUTE_NAME } from '../navigation/routes';
import { ICON_SYMBOLS } from '../primitives/icon-symbols';
import { useColors } from '../theme/use-colors';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  animation: Platform.OS === 'android' ? 'slide_from_bottom' : 'default',
  headerShown: false,
};

function useHeaderOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  return {
    title: '',
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerLargeTitleShadowVisible: false,
    headerLargeTitleStyle: { color: colors.text },
    headerTintColor: colors.text,
  };
}

export function DeviceRootStack() {
  const headerOptions = useHeaderOptions();
  return (
    <Stack
      screenOptions={({ route }) => (isSheetRoute(route.name) ? SHEET_OPTIONS : headerOptions)}
    >
      <Stack.Screen name={TABS_ROUTE_NAME} options={{ headerShown: false }} />
      <Stack.Screen name="index" options={{ headerShown: false, animation: 'none' }} />
      {/* Since iOS 26, a swipe from any point goes back, which would compete with panning. */}
      <Stack.Screen name="map/[projectId]" options={{ fullScreenGestureEnabled: false }} />
    </Stack>
  );
}

export function DeviceTabStack() {
  return <Stack screenOptions={useHeaderOptions()} />;
}

export function DeviceTabs() {
  const colors = useColors();
  return (
    <NativeTabs
      tintColor={colors.accent}
      backgroundColor={Platform.OS === 'android' ? colors.card : undefined}
      indicatorColor={colors.accentSurface}
      labelVisibilityMode="labeled"
    >
      {TABS.map(({ name, label, icon }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Icon sf={ICON_SYMBOLS[icon][0]} md={ICON_SYMBOLS[icon][1]} />
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
