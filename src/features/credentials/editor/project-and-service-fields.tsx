import { useController } from 'react-hook-form';

import { ProjectField } from '@/features/projects/project-field';
import { ProjectServiceField } from '@/features/services/project-service-field';

import type { CredentialForm } from './credential-form';

/** A service belongs to one project, so it is chosen second and cleared with the project. */
export function ProjectAndServiceFields({ form: { control } }: { form: CredentialForm }) {
  const { field: projectField } = useController({ control, name: 'projectId' });
  const { field: serviceField } = useController({ control, name: 'projectServiceId' });
  const projectId = projectField.value ?? null;
  const projectServiceId = serviceField.value ?? null;

  function changeProject(nextProjectId: string | null): void {
    if (nextProjectId !== projectId) serviceField.onChange(null);
    projectField.onChange(nextProjectId);
  }

  return (
    <>
      <ProjectField value={projectId} onChange={changeProject} />
      {(projectId !== null || projectServiceId !== null) && (
        <ProjectServiceField
          isOptional
          projectId={projectId}
          value={projectServiceId}
          onChange={serviceField.onChange}
        />
      )}
    </>
  );
}
