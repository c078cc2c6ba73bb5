import { useRouter } from 'expo-router';

import { SERVICE_CATEGORY_LABELS } from '@/domain/catalog/catalog';
import { formatCount } from '@/domain/format-count';
import { formatTotals } from '@/domain/money/format-money';
import { ServiceLogo } from '@/features/catalog/service-logo';
import type { ServiceSummary } from '@/operations/projects/load-project-detail';
import { useDependencies } from '@/platform/dependencies-context';
import { Row, sizes } from '@/ui';

export function ServiceRow({ summary }: { summary: ServiceSummary }) {
  const { service, activePlans, variableCount, monthlyTotals } = summary;
  const { catalogService } = service;
  const router = useRouter();
  const { locale } = useDependencies().localization;
  const planText =
    activePlans.length > 1 ? formatCount(activePlans.length, 'plan') : activePlans[0]?.name;
  const variableText = variableCount > 0 && formatCount(variableCount, 'variable');
  return (
    <Row
      leading={<ServiceLogo service={catalogService} size={sizes.rowLogo} />}
      title={catalogService.name}
      subtitle={[SERVICE_CATEGORY_LABELS[catalogService.category], planText || variableText]
        .filter(Boolean)
        .join(' · ')}
      value={formatTotals(monthlyTotals, locale, '\n') || undefined}
      hasChevron
      onPress={() => router.navigate(`/projects/service/${service.id}`)}
    />
  );
}
