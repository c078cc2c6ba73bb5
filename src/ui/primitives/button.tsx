import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type ColorName } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import type { IconName } from './icon-symbols';
import { PressableScale } from './pressable-scale';
import { SystemIcon } from './system-icon';
import { Text } from './text';

const VARIANT_COLORS = {
  filled: { foreground: 'onColor', background: 'filledButton' },
  /** On the screen's background. */
  card: { foreground: 'text', background: 'card' },
  /** Inside a card. */
  tonal: { foreground: 'text', background: 'fill' },
  destructive: { foreground: 'error', background: 'errorSurface' },
  plain: { foreground: 'accent', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when the label is ambiguous out of context. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** A 44-point pill, for headers and toolbars. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'filled',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <SystemIcon name={icon} color={foreground} />}
      <Text isBold={variant !== 'plain'} isCentered color={foreground} style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
