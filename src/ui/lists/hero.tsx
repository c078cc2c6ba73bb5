import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives/text';
import { spacing } from '../theme/tokens';

interface HeroProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
}

/** The heading of a detail screen: a logo beside the record's name. */
export function Hero({ leading, title, subtitle }: HeroProps) {
  return (
    <View style={styles.hero}>
      <View aria-hidden>{leading}</View>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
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
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1, gap: spacing.xxs },
});
