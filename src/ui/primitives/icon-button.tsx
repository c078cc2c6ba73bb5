import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type ColorName } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import type { IconName } from './icon-symbols';
import { PressableScale } from './pressable-scale';
import { SystemIcon } from './system-icon';

interface IconCircleProps {
  icon: IconName;
  color?: ColorName;
  /** Draws a glass circle behind the icon, or a solid one where the system has no glass. */
  isRaised?: boolean;
}

/** The 44-point face of an icon button or of a menu trigger. */
export function IconCircle({ icon, color, isRaised }: IconCircleProps) {
  const colors = useColors();
  const symbol = <SystemIcon name={icon} color={color} />;
  if (isRaised && isLiquidGlassAvailable()) {
    return <GlassView style={styles.circle}>{symbol}</GlassView>;
  }
  return (
    <View style={[styles.circle, isRaised && { backgroundColor: colors.card }]}>{symbol}</View>
  );
}

interface IconButtonProps extends IconCircleProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ label, onPress, isDisabled, ...circleProps }: IconButtonProps) {
  return (
    <PressableScale aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <IconCircle {...circleProps} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
