import { StyleSheet, View } from 'react-native';

import type { IconName } from '../primitives/icon-symbols';
import { PressableScale } from '../primitives/pressable-scale';
import { SystemIcon } from '../primitives/system-icon';
import { Text } from '../primitives/text';
import { radii, spacing } from '../theme/tokens';
import { TONE_COLORS, type Tone } from '../theme/tone';
import { useColors } from '../theme/use-colors';
import { TONE_ICONS } from './tone-icons';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone = 'warning', icon, title, message, action }: BannerProps) {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <SystemIcon name={icon ?? TONE_ICONS[tone]} color={foreground} />
      <View style={styles.body}>
        {title !== undefined && (
          <Text variant="callout" isBold>
            {title}
          </Text>
        )}
        <Text variant="callout" role={tone === 'error' ? 'alert' : undefined}>
          {message}
        </Text>
        {action && (
          <PressableScale
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="callout" isBold color={foreground}>
              {action.label}
            </Text>
          </PressableScale>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  body: { flex: 1, gap: spacing.xxs },
  action: { paddingVertical: spacing.md + spacing.xxs, marginBottom: -spacing.md },
});
