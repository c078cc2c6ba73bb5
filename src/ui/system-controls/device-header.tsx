import { isLiquidGlassAvailable } from 'expo-glass-effect';
import { Stack } from 'expo-router';

import { HeaderActions } from '../navigation/header-actions';
import { useColors } from '../theme/use-colors';
import type { HeaderProps } from './system-controls';

export function DeviceHeader({ title, titleStyle, actions = [], isOpaque }: HeaderProps) {
  const colors = useColors();
  // With Liquid Glass, a background color covers the large title, so the system draws the bar.
  const hasBackground = isOpaque || !isLiquidGlassAvailable();
  return (
    <Stack.Screen
      options={{
        title,
        headerTitle: titleStyle === 'hidden' ? '' : title,
        headerLargeTitleEnabled: titleStyle === 'large',
        headerStyle: hasBackground ? { backgroundColor: colors.background } : undefined,
        headerRight: actions.length > 0 ? () => <HeaderActions actions={actions} /> : undefined,
      }}
    />
  );
}
