import { Platform, StyleSheet, View } from 'react-native';
import FlashMessage, { showMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { getErrorMessage } from '@/domain/errors';

import { playResultHaptic } from '../primitives/haptics';
import { SystemIcon } from '../primitives/system-icon';
import { Text } from '../primitives/text';
import { motion, radii, shadows, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { TONE_ICONS } from './tone-icons';
import { useAnnouncement } from './use-announcement';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;

export function showToast(message: string, tone: 'success' | 'error' = 'success'): void {
  playResultHaptic(tone);
  showMessage(
    tone === 'success'
      ? { message, type: 'success', duration: SUCCESS_DURATION_MS }
      : { message, type: 'danger', duration: ERROR_DURATION_MS },
  );
}

/** Reports a failed action that has no form to show its error: `.catch(showErrorToast)`. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

function Toast({ message }: MessageComponentProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tone = message.type === 'danger' ? 'error' : 'success';
  useAnnouncement(message.message);
  return (
    <View
      role="status"
      style={[
        styles.toast,
        { marginTop: insets.top + spacing.sm, backgroundColor: colors.raisedFill },
      ]}
    >
      <SystemIcon name={TONE_ICONS[tone]} color={tone} />
      <Text variant="label" style={styles.text}>
        {message.message}
      </Text>
    </View>
  );
}

export function ToastHost() {
  const isMotionReduced = useReducedMotion();
  const host = (
    <FlashMessage
      position="top"
      animated={!isMotionReduced}
      animationDuration={motion.normalMs}
      MessageComponent={Toast}
    />
  );
  // iOS presents a sheet above the app's root view, so the toast needs the window's own layer.
  if (Platform.OS !== 'ios') return host;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{host}</FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'none',
    alignSelf: 'center',
    maxWidth: '85%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderCurve: 'continuous',
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
});
