import { deleteProject } from '@/db/repositories/projects';
import type { Project } from '@/domain/records/project';
import { useOperationContext } from '@/operations/operation-context';
import { describeDeletion } from '@/operations/projects/describe-deletion';
import { deleteUnusedLogos } from '@/operations/projects/project-logos';
import { showErrorToast, showToast, useCloseScreen, useConfirm } from '@/ui';

/** Returns a function that confirms, deletes `project` and closes its screen. */
export function useDeleteProject(project: Project): () => void {
  const context = useOperationContext();
  const confirm = useConfirm();
  const closeScreen = useCloseScreen();

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: `Delete “${project.name}”?`,
      message: await describeDeletion(context.database, 'project', project.id),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProject(context.database, project.id);
    closeScreen();
    showToast('Project deleted');
    await deleteUnusedLogos(context);
  }

  return () => void confirmAndDelete().catch(showErrorToast);
}
