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
