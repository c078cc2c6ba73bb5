import { StyleSheet, View } from 'react-native';

import { formatShortDate } from '@/domain/dates/format-date';
import { formatMoney, formatTotals } from '@/domain/money/format-money';
import { useToday } from '@/features/costs/use-today';
import type { ProjectDetail } from '@/operations/projects/load-project-detail';
import { useDependencies } from '@/platform/dependencies-context';
import { radii, spacing, Text, useColors } from '@/ui';

function Stat({ value, label }: { value: string; label: string }) {
  const colors = useColors();
  return (
    <View accessible style={[styles.stat, { backgroundColor: colors.card }]}>
      <Text variant="headline" isTabular>
        {value}
      </Text>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

export function ProjectStats({ detail }: { detail: ProjectDetail }) {
  const { monthlyTotals, services, nextRenewalDate } = detail;
  const { locale, currency } = useDependencies().localization;
  const today = useToday();
  return (
    <View style={styles.stats}>
      <Stat
        value={formatTotals(monthlyTotals, locale, '\n') || formatMoney(0, currency, locale)}
        label="per month"
      />
      <Stat
        value={String(services.length)}
        label={services.length === 1 ? 'service' : 'services'}
      />
      <Stat
        value={nextRenewalDate ? formatShortDate(nextRenewalDate, today, locale) : 'None'}
        label="next renewal"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: {
    flexGrow: 1,
    minWidth: '22%',
    gap: spacing.xxs,
    padding: spacing.md,
    // Lets three stats share a line at 320 points.
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
});
