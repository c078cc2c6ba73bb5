import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ProjectServiceField } from '@/features/services/project-service-field';

interface ServiceFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  projectId: string | undefined;
  isReadOnly?: boolean;
}

/** The required service of a cost. The form holds an empty string until one is chosen. */
export function ServiceField<Input extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: ServiceFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ProjectServiceField
      {...rowProps}
      value={field.value || null}
      onChange={(id) => field.onChange(id ?? '')}
      error={fieldState.error?.message}
    />
  );
}
