import { useDatabase } from '@/db/database-context';
import { deleteCustomService } from '@/db/repositories/custom-services';
import { SERVICE_CATEGORY_LABELS, type CatalogService } from '@/domain/catalog/catalog';
import { Row, showErrorToast, sizes, useConfirm, type MenuItem } from '@/ui';

import { ServiceLogo } from './service-logo';

interface CatalogRowProps {
  service: CatalogService;
  isAttached: boolean;
  isSelected: boolean;
  onToggle: () => void;
  onEdit: () => void;
}

export function CatalogRow({ service, isAttached, isSelected, onToggle, onEdit }: CatalogRowProps) {
  const database = useDatabase();
  const confirm = useConfirm();
  const categoryLabel = SERVICE_CATEGORY_LABELS[service.category];

  async function confirmAndDelete() {
    const title = `Delete “${service.name}” from your catalog?`;
    if (await confirm({ title, confirmLabel: 'Delete', isDestructive: true })) {
      await deleteCustomService(database, service.id);
    }
  }

  const customServiceItems: MenuItem[] = [
    { label: 'Edit', icon: 'edit', onSelect: onEdit },
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onSelect: () => void confirmAndDelete().catch(showErrorToast),
    },
  ];

  return (
    <Row
      leading={<ServiceLogo service={service} size={sizes.rowLogo} />}
      title={service.name}
      subtitle={service.isCustom ? `${categoryLabel} · Custom` : categoryLabel}
      menuItems={service.isCustom ? customServiceItems : undefined}
      {...(isAttached
        ? { badge: { label: 'Added', tone: 'success' } }
        : { isSelected, onPress: onToggle })}
    />
  );
}
