import { router } from 'expo-router';
import { useState } from 'react';

import { useDatabase } from '@/db/database-context';
import { summarizeDeletion } from '@/db/records/delete-records';
import {
  createEnvGroup,
  deleteEnvGroup,
  renameEnvGroup,
  reorderEnvGroups,
} from '@/db/repositories/env-groups';
import { deleteEnvironment, renameEnvironment } from '@/db/repositories/environments';
import type { EnvGroup } from '@/domain/records/env-group';
import { formatRecordCounts } from '@/domain/records/format-record-counts';
import type { EnvironmentDetail } from '@/operations/variables/load-environments';
import { showErrorToast, useCloseScreen, useConfirm, type MenuItem } from '@/ui';

import { moveId } from '../move-id';
import type { NameRequest } from '../name-prompt';
import { openVariableEditor } from '../variable-row';

const DELETED_TYPES = ['variable', 'instance', 'connection'] as const;

/** The commands of the environment screen. The screen renders `nameRequest` as a prompt. */
export function useEnvironmentActions({ environment, hasSiblings }: EnvironmentDetail) {
  const { id: environmentId, projectId, groups } = environment;
  const database = useDatabase();
  const confirm = useConfirm();
  const closeScreen = useCloseScreen();
  const [nameRequest, setNameRequest] = useState<NameRequest | null>(null);

  async function confirmDeletion(
    type: 'environment' | 'envGroup',
    { id, name }: { id: string; name: string },
  ) {
    const { deletedCounts } = await summarizeDeletion(database, type, id);
    const contents = formatRecordCounts(deletedCounts, DELETED_TYPES);
    return confirm({
      title: `Delete “${name}”?`,
      message: contents ? `This also deletes ${contents}. Credentials are kept.` : undefined,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  async function removeEnvironment() {
    if (!(await confirmDeletion('environment', environment))) return;
    await deleteEnvironment(database, environmentId);
    closeScreen();
  }

  async function removeGroup(group: EnvGroup) {
    if (await confirmDeletion('envGroup', group)) await deleteEnvGroup(database, group.id);
  }

  function moveGroup(index: number, offset: -1 | 1) {
    reorderEnvGroups(database, moveId(groups, index, offset)).catch(showErrorToast);
  }

  const addVariable = () => openVariableEditor({ environmentId });
  const importFile = () =>
    router.navigate({ pathname: '/sheets/import-dotenv', params: { environmentId } });
  const exportFile = () =>
    router.navigate({ pathname: '/sheets/export-dotenv', params: { projectId, environmentId } });

  const environmentMenuItems: MenuItem[] = [
    { label: 'Import .env', icon: 'import', onSelect: importFile },
    {
      label: 'New group',
      icon: 'folder',
      onSelect: () =>
        setNameRequest({
          title: 'New group',
          placeholder: 'Payments',
          onSave: (name) => createEnvGroup(database, { environmentId, name }),
        }),
    },
    {
      label: 'Compare',
      icon: 'compare',
      isDisabled: !hasSiblings,
      onSelect: () =>
        router.navigate(`/projects/compare/${projectId}?environmentId=${environmentId}`),
    },
    {
      label: 'Rename',
      icon: 'edit',
      onSelect: () =>
        setNameRequest({
          title: 'Rename environment',
          initialValue: environment.name,
          onSave: (name) => renameEnvironment(database, environmentId, name),
        }),
    },
    {
      label: 'Delete environment',
      icon: 'delete',
      isDestructive: true,
      onSelect: () => void removeEnvironment().catch(showErrorToast),
    },
  ];

  function getGroupMenuItems(group: EnvGroup): MenuItem[] {
    const index = groups.indexOf(group);
    return [
      {
        label: 'Add variable',
        icon: 'add',
        onSelect: () => openVariableEditor({ environmentId, envGroupId: group.id }),
      },
      {
        label: 'Rename',
        icon: 'edit',
        onSelect: () =>
          setNameRequest({
            title: 'Rename group',
            initialValue: group.name,
            onSave: (name) => renameEnvGroup(database, group.id, name),
          }),
      },
      {
        label: 'Move up',
        icon: 'arrowUp',
        isDisabled: index === 0,
        onSelect: () => moveGroup(index, -1),
      },
      {
        label: 'Move down',
        icon: 'arrowDown',
        isDisabled: index === groups.length - 1,
        onSelect: () => moveGroup(index, 1),
      },
      {
        label: 'Delete group',
        icon: 'delete',
        isDestructive: true,
        onSelect: () => void removeGroup(group).catch(showErrorToast),
      },
    ];
  }

  return {
    addVariable,
    importFile,
    exportFile,
    environmentMenuItems,
    getGroupMenuItems,
    nameRequest,
    closeNamePrompt: () => setNameRequest(null),
  };
}
