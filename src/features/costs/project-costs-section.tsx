import { useRouter } from 'expo-router';

import { useQuery } from '@/db/use-query';
import { formatTotals } from '@/domain/money/format-money';
import type { TotalsByCurrency } from '@/domain/money/money';
import { getLast30DaysRange } from '@/domain/spend/spend-ranges';
import { loadProjectSpend } from '@/operations/costs/load-project-spend';
import { useDependencies } from '@/platform/dependencies-context';
import { QuerySection, Row, Section } from '@/ui';

import { getChargesRoute } from './cost-routes';
import { useAddCostItems } from './use-add-cost-items';
import { useToday } from './use-today';

const MONTHLY_SPEND_EXPLANATION =
  'Monthly spend is each active plan converted to one month, plus the usage of the last month. One-off purchases count only in the actual total.';

export function ProjectCostsSection({ projectId }: { projectId: string }) {
  const router = useRouter();
  const { locale } = useDependencies().localization;
  const today = useToday();
  const addCostItems = useAddCostItems({ projectId });
  const query = useQuery(loadProjectSpend, projectId, today);
  const formatSpend = (totals: TotalsByCurrency) => formatTotals(totals, locale) || 'None';

  return (
    <QuerySection title="Costs" query={query}>
      {({ monthlySpend, last30DaysTotals }) => {
        const plansText = formatTotals(monthlySpend.plansByCurrency, locale);
        const usageText = formatTotals(monthlySpend.usageByCurrency, locale);
        const parts = [plansText && `${plansText} plans`, usageText && `${usageText} usage`];
        return (
          <Section
            title="Costs"
            action={{ label: 'Add', accessibilityLabel: 'Add cost', items: addCostItems }}
            footer={MONTHLY_SPEND_EXPLANATION}
          >
            <Row
              title="Monthly spend"
              subtitle={parts.filter(Boolean).join('\n') || 'No active plans or recent usage'}
              icon="repeat"
              iconColor="blue"
              value={formatSpend(monthlySpend.totalsByCurrency)}
            />
            <Row
              title="Last 30 days"
              subtitle="Actual total"
              icon="receipt"
              iconColor="teal"
              value={formatSpend(last30DaysTotals)}
              hasChevron
              onPress={() =>
                router.push(
                  getChargesRoute('projects', { ...getLast30DaysRange(today), projectId }),
                )
              }
            />
          </Section>
        );
      }}
    </QuerySection>
  );
}
