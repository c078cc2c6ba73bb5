import { findBuiltInService } from '@/domain/catalog/catalog';
import type { BillFormatId } from '@/domain/cost-import/bill-formats';
import { ServiceLogo } from '@/features/catalog/service-logo';
import { IconTile, sizes } from '@/ui';

/** A provider's format has the ID of its catalog entry. The other formats get an icon. */
export function BillFormatLogo({ formatId }: { formatId: BillFormatId }) {
  const service = findBuiltInService(formatId);
  if (service) return <ServiceLogo service={service} />;
  return formatId === 'focus' ? (
    <IconTile icon="cloud" color="indigo" size={sizes.rowLogo} />
  ) : (
    <IconTile icon="list" color="green" size={sizes.rowLogo} />
  );
}
