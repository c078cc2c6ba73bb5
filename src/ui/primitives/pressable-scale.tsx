import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion, opacities } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: motion.fastMs, dampingRatio: 0.9 };

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Pass undefined only when the children's own text names the button. */
  'aria-label': string | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that shrinks and dims while pressed. Reanimated skips the spring under Reduce Motion. */
export function PressableScale({ style, disabled, ...pressableProps }: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  // A busy button ignores presses too, but its label and spinner stay legible.
  const restingOpacity = disabled && !pressableProps['aria-busy'] ? opacities.disabled : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [restingOpacity, opacities.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressedScale]) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
    />
  );
}
