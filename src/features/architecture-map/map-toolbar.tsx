import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, radii, shadows, sizes, spacing, Text, useColors } from '@/ui';
import { useAnnouncement } from '@/ui/feedback/use-announcement';

const HINT_HEIGHT = 44;

/** The height at the bottom of the screen that the toolbar covers, including a one-line hint. */
export function useToolbarInset(): number {
  return useSafeAreaInsets().bottom + 2 * spacing.lg + sizes.touchTarget + HINT_HEIGHT;
}

interface MapToolbarProps {
  isConnecting: boolean;
  canConnect: boolean;
  /** The name of the source that is selected in connect mode. */
  sourceName: string | undefined;
  onToggleConnecting: () => void;
  /** Omit it to hide the Fit button. */
  onFit: (() => void) | undefined;
}

function ConnectHint({ sourceName }: Pick<MapToolbarProps, 'sourceName'>) {
  const colors = useColors();
  const hint =
    sourceName === undefined
      ? 'Tap the instance to connect from'
      : `Tap the instance that ${sourceName} connects to`;
  useAnnouncement(hint);
  return (
    <View style={[styles.hint, { backgroundColor: colors.text }]}>
      <Text variant="label" color="background" isCentered numberOfLines={3}>
        {hint}
      </Text>
    </View>
  );
}

export function MapToolbar({
  isConnecting,
  canConnect,
  sourceName,
  onToggleConnecting,
  onFit,
}: MapToolbarProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { bottom: insets.bottom + spacing.lg }]}>
      {isConnecting && <ConnectHint sourceName={sourceName} />}
      <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.separator }]}>
        <Button
          isCompact
          label={isConnecting ? 'Done' : 'Connect'}
          icon={isConnecting ? 'check' : 'connect'}
          isDisabled={!isConnecting && !canConnect}
          onPress={onToggleConnecting}
        />
        {onFit && <Button isCompact variant="card" label="Fit" icon="fit" onPress={onFit} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    pointerEvents: 'none',
  },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
});
