import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { EditorSheet, type EditorSheetProps, type SaveResult } from './editor-sheet';

interface FormSheetProps<Input extends FieldValues, Output> extends Omit<
  EditorSheetProps,
  'hasUnsavedChanges' | 'onSave'
> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Called only with values that passed the form's resolver. */
  onSave: (values: Output) => Promise<SaveResult>;
}

/** An `EditorSheet` for a react-hook-form form. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  onSave,
  ...editorProps
}: FormSheetProps<Input, Output>) {
  const { isDirty } = useFormState({ control: form.control });

  async function submitForm(): Promise<SaveResult> {
    let result: SaveResult = 'keep-open';
    await form.handleSubmit(async (values) => {
      result = await onSave(values);
    })();
    return result;
  }

  return <EditorSheet {...editorProps} hasUnsavedChanges={isDirty} onSave={submitForm} />;
}
