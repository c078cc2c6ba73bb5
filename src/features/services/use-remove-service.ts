import { useDatabase } from '@/db/database-context';
import { deleteProjectService } from '@/db/repositories/project-services';
import type { ProjectService } from '@/domain/records/project-service';
import { describeDeletion } from '@/operations/projects/describe-deletion';
import { showErrorToast, useConfirm } from '@/ui';

/** Returns a function that confirms and removes `service` from its project. */
export function useRemoveService(service: ProjectService): () => void {
  const database = useDatabase();
  const confirm = useConfirm();

  async function confirmAndRemove() {
    const isConfirmed = await confirm({
      title: `Remove ${service.catalogService.name}?`,
      message: await describeDeletion(database, 'projectService', service.id),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await deleteProjectService(database, service.id);
  }

  return () => void confirmAndRemove().catch(showErrorToast);
}
