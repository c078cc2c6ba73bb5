import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { InputRow, type InputRowProps } from './input-row';

/** Binds a field to the entry `name`, of type `Value`, in a react-hook-form form. */
export interface FieldBinding<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
}

type TextFieldProps<Input extends FieldValues, Output> = FieldBinding<
  Input,
  Output,
  string | null | undefined
> &
  Omit<InputRowProps, 'value' | 'onBlur' | 'error' | 'ref'>;

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...rowProps
}: TextFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <InputRow
      {...rowProps}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
