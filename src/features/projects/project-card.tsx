import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/format-count';
import { formatTotals } from '@/domain/money/format-money';
import { ServiceLogo } from '@/features/catalog/service-logo';
import type { ProjectSummary } from '@/operations/projects/load-project-summaries';
import { useDependencies } from '@/platform/dependencies-context';
import { Card, PressableScale, sizes, spacing, Text, useIsLargeText } from '@/ui';

import { ProjectAvatar } from './project-avatar';

const MAX_LOGO_COUNT = 5;
/** A longer amount would leave the name too little room beside it. */
const MAX_INLINE_AMOUNT_LENGTH = 10;

export function ProjectCard({ summary }: { summary: ProjectSummary }) {
  const { project, services, monthlyTotals } = summary;
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { locale } = useDependencies().localization;
  const spend = formatTotals(monthlyTotals, locale, '\n');
  const isSpendBelow =
    isLargeText || spend.split('\n').some(({ length }) => length > MAX_INLINE_AMOUNT_LENGTH);
  const spendView = (
    <View style={isSpendBelow ? styles.spendBelow : styles.spend}>
      {spend !== '' && (
        <Text variant="headline" isTabular style={!isSpendBelow && styles.amount}>
          {spend}
        </Text>
      )}
      <Text variant="footnote" color="secondaryText">
        {spend === '' ? 'No costs' : 'per month'}
      </Text>
    </View>
  );

  return (
    <PressableScale
      aria-label={undefined}
      onPress={() => router.navigate(`/projects/${project.id}`)}
    >
      <Card isPadded>
        <View style={styles.line}>
          <ProjectAvatar project={project} size={sizes.cardLogo} />
          <View style={styles.titles}>
            <Text variant="headline" numberOfLines={2}>
              {project.name}
            </Text>
            {project.category !== '' && (
              <Text variant="footnote" color="secondaryText" numberOfLines={1}>
                {project.category}
              </Text>
            )}
          </View>
          {!isSpendBelow && spendView}
        </View>
        {isSpendBelow && spendView}
        <View style={styles.footer}>
          {services.length > 0 && (
            <View aria-hidden style={styles.logos}>
              {services.slice(0, MAX_LOGO_COUNT).map(({ catalogService }, index) => (
                <ServiceLogo key={index} service={catalogService} size={sizes.smallLogo} />
              ))}
            </View>
          )}
          <Text variant="footnote" color="secondaryText">
            {formatCount(services.length, 'service')}
          </Text>
        </View>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  spend: { alignItems: 'flex-end', gap: spacing.xxs },
  spendBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  amount: { textAlign: 'right' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  logos: { flexDirection: 'row', gap: spacing.xs },
});
