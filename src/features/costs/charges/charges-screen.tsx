import { View } from 'react-native';
import { z } from 'zod/v4';

import { useFocusedQuery } from '@/db/use-query';
import { isCalendarDate } from '@/domain/dates/calendar-date';
import { formatDate, formatDateRange } from '@/domain/dates/format-date';
import { formatTotals } from '@/domain/money/format-money';
import { BREAKDOWN_DIMENSIONS } from '@/domain/spend/cost-report';
import { getLast30DaysRange } from '@/domain/spend/spend-ranges';
import { loadChargeList } from '@/operations/costs/load-charge-list';
import { useDependencies } from '@/platform/dependencies-context';
import { Card, EmptyState, ListScreen, QueryView, Text, useCloseScreen } from '@/ui';

import { useToday } from '../use-today';
import { ChargeRow, getChargeKey } from './charge-row';

// A deep link can carry anything, so an invalid parameter is ignored.
const dateParam = z.string().refine(isCalendarDate).optional().catch(undefined);
const textParam = z.string().optional().catch(undefined);
const paramsSchema = z.object({
  start: dateParam,
  end: dateParam,
  projectId: textParam,
  projectServiceId: textParam,
  currency: textParam,
  dimension: z.enum(BREAKDOWN_DIMENSIONS).optional().catch(undefined),
  groupKey: textParam,
});

export function ChargesScreen({ params }: { params: unknown }) {
  const { locale } = useDependencies().localization;
  const closeScreen = useCloseScreen();
  const today = useToday();
  const { start, end, ...filter } = paramsSchema.parse(params);
  const range = start && end && start <= end ? { start, end } : getLast30DaysRange(today);
  const query = useFocusedQuery(loadChargeList, { ...filter, range, today });
  const list = query.status === 'success' ? query.data : undefined;
  const sections = [...(list?.chargesByMonth ?? [])].map(([month, items]) => ({
    key: month,
    title: formatDate(`${month}-01`, locale, 'monthYear'),
    items,
  }));

  return (
    <ListScreen
      title={list?.groupLabel ?? 'Charges'}
      header={
        list &&
        sections.length > 0 && (
          <Card isPadded>
            <View>
              <Text variant="footnote" color="secondaryText">
                {formatDateRange(range, locale)}
              </Text>
              <Text variant="heading" isTabular>
                {formatTotals(list.totalsByCurrency, locale)}
              </Text>
            </View>
          </Card>
        )
      }
      sections={sections}
      getKey={getChargeKey}
      renderItem={(charge) =>
        list && <ChargeRow charge={charge} details={list.details} today={today} />
      }
      placeholder={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="receipt"
              title="No charges"
              message={`Nothing was paid or estimated for ${formatDateRange(range, locale)}.`}
              action={{ label: 'Go back', onPress: closeScreen }}
            />
          )}
        </QueryView>
      }
    />
  );
}
