import { useState, type ReactNode } from 'react';
import type { ZodType } from 'zod/v4';

import { useConfirmDiscard } from '../feedback/dialogs';
import { Section } from '../lists/section';
import { ModalSheet } from '../screens/modal-sheet';
import { useSave } from '../screens/use-save';
import { InputRow, type InputRowProps } from './input-row';

interface TextPromptProps extends Pick<
  InputRowProps,
  'label' | 'placeholder' | 'kind' | 'multiline' | 'autoCapitalize'
> {
  title: string;
  initialValue?: string;
  schema: ZodType<string>;
  /** The prompt closes when this resolves, and shows the error when it rejects. */
  onSave: (value: string) => Promise<unknown>;
  onClose: () => void;
  saveLabel?: string;
  footnote?: string;
  /** More rows, below the input. */
  children?: ReactNode;
}

/** Asks for one piece of text, such as a new name. It is open while mounted. */
export function TextPrompt({
  title,
  initialValue = '',
  schema,
  onSave,
  onClose,
  saveLabel = 'Save',
  footnote,
  children,
  ...inputProps
}: TextPromptProps) {
  const confirmDiscard = useConfirmDiscard();
  const { runSave, isSaving, errorMessage } = useSave();
  const [text, setText] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parseResult = schema.safeParse(text);

  function submitText() {
    setIsSubmitted(true);
    if (!parseResult.success) return;
    void runSave(async () => {
      await onSave(parseResult.data);
      onClose();
    });
  }

  async function requestClose() {
    if (text === initialValue || (await confirmDiscard())) onClose();
  }

  return (
    <ModalSheet
      title={title}
      onClose={() => void requestClose()}
      action={{ label: saveLabel, onPress: submitText, isDisabled: isSaving }}
      errorMessage={errorMessage}
    >
      <Section footer={footnote}>
        <InputRow
          {...inputProps}
          autoFocus
          isStacked
          value={text}
          error={isSubmitted ? parseResult.error?.issues[0]?.message : undefined}
          onChangeText={setText}
          onSubmitEditing={inputProps.multiline ? undefined : submitText}
        />
        {children}
      </Section>
    </ModalSheet>
  );
}
