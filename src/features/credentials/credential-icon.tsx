import type { CatalogService } from '@/domain/catalog/catalog';
import { ServiceLogo } from '@/features/catalog/service-logo';
import { IconTile } from '@/ui';

export function CredentialIcon({
  service,
  size,
}: {
  service: CatalogService | null;
  size: number;
}) {
  if (service) return <ServiceLogo service={service} size={size} />;
  return <IconTile icon="key" color="amber" size={size} />;
}
