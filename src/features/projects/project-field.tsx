import { useMemo } from 'react';

import { listProjects } from '@/db/repositories/projects';
import { useQuery } from '@/db/use-query';
import { PickerRow, QueryRow, sizes, type PickerOption } from '@/ui';

import { ProjectAvatar } from './project-avatar';

interface ProjectFieldProps {
  value: string | null;
  onChange: (projectId: string | null) => void;
  error?: string;
}

/** A form row that selects a project, or none. */
export function ProjectField(props: ProjectFieldProps) {
  const query = useQuery(listProjects);
  const options = useMemo<PickerOption<string | null>[]>(
    () => [
      { value: null, label: 'None' },
      ...(query.status === 'success' ? query.data : []).map((project) => ({
        value: project.id,
        label: project.name,
        subtitle: project.category,
        leading: <ProjectAvatar project={project} size={sizes.rowLogo} />,
      })),
    ],
    [query],
  );
  return (
    <QueryRow title="Project" query={query}>
      {() => <PickerRow {...props} label="Project" options={options} />}
    </QueryRow>
  );
}
