import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives/text';
import { spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/use-is-large-text';

const MAX_HEADING_LENGTH = 32;

interface HeroProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
}

/** The heading of a detail screen: a logo beside the record's name. */
export function Hero({ leading, title, subtitle }: HeroProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.hero, !isLargeText && styles.inlineHero]}>
      <View aria-hidden>{leading}</View>
      <View style={[styles.titles, !isLargeText && styles.inlineTitles]}>
        <Text role="heading" variant={title.length > MAX_HEADING_LENGTH ? 'title' : 'heading'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="callout" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  inlineHero: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { gap: spacing.xxs },
  inlineTitles: { flex: 1 },
});
