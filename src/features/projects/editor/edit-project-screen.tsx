import { useState } from 'react';

import { findProject, updateProject } from '@/db/repositories/projects';
import { useQuery } from '@/db/use-query';
import { pickChangedFields } from '@/domain/records/changed-fields';
import type { Project } from '@/domain/records/project';
import { useOperationContext } from '@/operations/operation-context';
import { deleteUnusedLogos } from '@/operations/projects/project-logos';
import { FormSheet, QueryScreen } from '@/ui';

import { ProjectFields } from './project-fields';
import { showDuplicateName, useProjectForm, type ProjectValues } from './project-form';

function ProjectEditor({ project }: { project: Project }) {
  const context = useOperationContext();
  const [initialValues] = useState(project);
  const form = useProjectForm(initialValues);

  async function saveProject(values: ProjectValues) {
    await updateProject(context.database, project.id, pickChangedFields(initialValues, values));
    await deleteUnusedLogos(context);
  }

  return (
    <FormSheet
      title="Edit project"
      form={form}
      onSave={(values) => saveProject(values).catch((error) => showDuplicateName(form, error))}
    >
      <ProjectFields form={form} />
    </FormSheet>
  );
}

export function EditProjectScreen({ projectId }: { projectId: string }) {
  return (
    <QueryScreen query={useQuery(findProject, projectId)} recordName="project" isSheet>
      {(project) => <ProjectEditor project={project} />}
    </QueryScreen>
  );
}
