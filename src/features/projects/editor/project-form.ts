import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v4';

import { DuplicateError } from '@/domain/errors';
import { projectInputSchema, type ProjectInput } from '@/domain/records/project';
import type { SaveResult } from '@/ui';

export type ProjectValues = z.output<typeof projectInputSchema>;
export type ProjectForm = UseFormReturn<ProjectInput, unknown, ProjectValues>;

const resolveProject = zodResolver(projectInputSchema);

export function useProjectForm(defaultValues: ProjectValues): ProjectForm {
  return useForm({ defaultValues, resolver: resolveProject });
}

/** Shows a `DuplicateError` under the name field, and rethrows any other `error`. */
export function showDuplicateName(form: ProjectForm, error: unknown): SaveResult {
  if (!(error instanceof DuplicateError)) throw error;
  form.setError('name', { message: error.message }, { shouldFocus: true });
  return 'keep-open';
}
