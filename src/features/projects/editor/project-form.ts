import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { projectInputSchema, type ProjectInput } from '@/domain/records/project';

export type ProjectValues = z.output<typeof projectInputSchema>;
export type ProjectForm = UseFormReturn<ProjectInput, unknown, ProjectValues>;

const resolveProject = zodResolver(projectInputSchema);

export function useProjectForm(defaultValues: ProjectValues): ProjectForm {
  return useForm({ defaultValues, resolver: resolveProject });
}

/** Omits untouched fields, so a save keeps what sync or an assistant changed in the meantime. */
export function pickChangedValues(
  initialValues: ProjectValues,
  values: ProjectValues,
): Partial<ProjectValues> {
  const initialValuesByName: Record<string, unknown> = initialValues;
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValuesByName[name]),
    ),
  );
}
