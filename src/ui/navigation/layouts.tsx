import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useSystemControls } from '../system-controls/system-controls';
import { useColors } from '../theme/use-colors';

export function RootLayout() {
  const { RootStack } = useSystemControls();
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = useMemo(
    () => ({
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.separator,
      },
    }),
    [baseTheme, colors],
  );
  return (
    <ThemeProvider value={navigationTheme}>
      <RootStack />
    </ThemeProvider>
  );
}

export function TabsLayout() {
  const { Tabs } = useSystemControls();
  return <Tabs />;
}

export function TabStackLayout() {
  const { TabStack } = useSystemControls();
  return <TabStack />;
}
