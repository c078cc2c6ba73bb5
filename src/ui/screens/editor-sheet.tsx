import { usePreventRemove, useRouter, type Href } from 'expo-router';
import { useState } from 'react';

import { createRequiredContext } from '@/platform/required-context';

import { useConfirmDiscard } from '../feedback/dialogs';
import { useCloseScreen } from '../navigation/use-close-screen';
import { Sheet, type SheetProps } from './sheet';
import { useSave } from './use-save';

/** Nothing closes the sheet. `nextRoute` closes it and opens that route. */
export type SaveResult = void | 'keep-open' | { nextRoute: Href };

/** Runs an action such as Delete like a save: the sheet shows its failure, or else closes. */
type RunEditorAction = (action: () => Promise<SaveResult>) => Promise<void>;

const [EditorActionContext, useEditorAction] =
  createRequiredContext<RunEditorAction>('EditorActionContext');
export { useEditorAction };

export interface EditorSheetProps extends Omit<SheetProps, 'action' | 'errorMessage'> {
  hasUnsavedChanges: boolean;
  /** A rejection is shown in the sheet, which keeps its input. */
  onSave: () => Promise<SaveResult>;
  saveLabel?: string;
  isSaveDisabled?: boolean;
}

export function EditorSheet({
  hasUnsavedChanges,
  onSave,
  saveLabel = 'Save',
  isSaveDisabled,
  ...sheetProps
}: EditorSheetProps) {
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const confirmDiscard = useConfirmDiscard();
  const { runSave, isSaving, errorMessage } = useSave();
  const [isClosing, setIsClosing] = useState(false);

  const disableGuard = usePreventRemove(hasUnsavedChanges && !isClosing, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    setIsClosing(true);
    repeat();
  });

  // This closes from the handler, not an effect: deleting the record unmounts the editor.
  const runAction: RunEditorAction = (action) =>
    runSave(async () => {
      const result = await action();
      if (result === 'keep-open') return;
      setIsClosing(true);
      disableGuard();
      closeScreen();
      if (result) router.push(result.nextRoute, { withAnchor: true });
    });

  return (
    <EditorActionContext value={runAction}>
      <Sheet
        {...sheetProps}
        errorMessage={errorMessage}
        action={{
          label: saveLabel,
          onPress: () => void runAction(onSave),
          isDisabled: isSaveDisabled || isSaving || isClosing,
        }}
      />
    </EditorActionContext>
  );
}
