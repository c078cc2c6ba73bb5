import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Project } from '@/domain/records/project';
import { Row, SelectRow } from '@/ui';

interface AddServiceRowProps {
  projects: readonly Project[];
  projectServiceIds: readonly string[];
  /** Called when exactly one service was attached through this row. */
  onAdd: (projectServiceId: string) => void;
}

/** Opens the catalog above an editor, which keeps its input. */
export function AddServiceRow({ projects, projectServiceIds, onAdd }: AddServiceRowProps) {
  const router = useRouter();
  const [previousIds, setPreviousIds] = useState<ReadonlySet<string> | null>(null);
  const addedIds = previousIds ? projectServiceIds.filter((id) => !previousIds.has(id)) : [];
  const addedId = addedIds.length === 1 ? addedIds[0] : undefined;

  const reportAddedService = useEffectEvent(onAdd);
  useEffect(() => {
    if (addedId !== undefined) reportAddedService(addedId);
  }, [addedId]);

  function openCatalog(projectId: string) {
    setPreviousIds(new Set(projectServiceIds));
    router.push({ pathname: '/sheets/catalog', params: { projectId } });
  }

  const [firstProject] = projects;
  if (!firstProject) return null;
  return projects.length === 1 ? (
    <Row title="Add a service" titleColor="accent" onPress={() => openCatalog(firstProject.id)} />
  ) : (
    <SelectRow
      label="Add a service to"
      options={projects.map(({ id, name }) => ({ value: id, label: name }))}
      value=""
      onChange={openCatalog}
    />
  );
}
