import { useState } from 'react';

import { useDatabase } from '@/db/database-context';
import { findProjectTemplate, type ProjectTemplate } from '@/domain/catalog/project-templates';
import { usePaywall } from '@/features/billing/use-paywall';
import { createProject } from '@/operations/projects/create-project';
import { FormSheet, type SaveResult } from '@/ui';

import { ProjectFields } from './project-fields';
import { showDuplicateName, useProjectForm, type ProjectValues } from './project-form';
import { TemplatePicker } from './template-picker';

export function NewProjectScreen({ initialTemplateId = '' }: { initialTemplateId?: string }) {
  const database = useDatabase();
  const { runWithPaywall } = usePaywall();
  const [template, setTemplate] = useState(findProjectTemplate(initialTemplateId));
  const form = useProjectForm({
    name: '',
    description: '',
    category: template?.projectCategory ?? '',
    tags: [],
    logoUri: null,
    links: [],
    templateId: null,
  });

  function changeTemplate(nextTemplate: ProjectTemplate | undefined) {
    setTemplate(nextTemplate);
    // A category that the user typed is kept.
    if (!form.getFieldState('category').isDirty) {
      form.resetField('category', { defaultValue: nextTemplate?.projectCategory ?? '' });
    }
  }

  async function saveProject(values: ProjectValues): Promise<SaveResult> {
    const outcome = await runWithPaywall(() =>
      createProject(database, { ...values, templateId: template?.id }),
    );
    return outcome.isCompleted ? { nextRoute: `/projects/${outcome.result.id}` } : 'keep-open';
  }

  return (
    <FormSheet
      title="New project"
      form={form}
      onSave={(values) => saveProject(values).catch((error) => showDuplicateName(form, error))}
    >
      <TemplatePicker value={template} onChange={changeTemplate} />
      <ProjectFields form={form} />
    </FormSheet>
  );
}
