import { usePreventRemove, useRouter, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { createRequiredContext } from '@/platform/required-context';

import { useConfirmDiscard } from '../feedback/dialogs';
import { useCloseScreen } from '../navigation/use-close-screen';
import { Sheet, type SheetProps } from './sheet';
import { useSave } from './use-save';

/** Nothing closes the sheet. `nextRoute` closes it and opens that route. */
export type SaveResult = void | 'keep-open' | { nextRoute: Href };

/** Runs an action such as Delete like a save: the sheet shows its failure, or else closes. */
type RunEditorAction = (action: () => Promise<SaveResult>) => Promise<void>;

export const [EditorActionContext, useEditorAction] =
  createRequiredContext<RunEditorAction>('EditorActionContext');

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
  const [completion, setCompletion] = useState<{ nextRoute?: Href } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);

  usePreventRemove(hasUnsavedChanges && !completion && !isDiscarded, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    setIsDiscarded(true);
    repeat();
  });

  // Closing waits for the render that turns the removal guard off.
  const leaveSheet = useEffectEvent((nextRoute?: Href) => {
    closeScreen();
    if (nextRoute) router.push(nextRoute, { withAnchor: true });
  });
  useEffect(() => {
    if (completion) leaveSheet(completion.nextRoute);
  }, [completion]);

  const runAction: RunEditorAction = (action) =>
    runSave(async () => {
      const result = await action();
      if (result !== 'keep-open') setCompletion(result ?? {});
    });

  return (
    <EditorActionContext value={runAction}>
      <Sheet
        {...sheetProps}
        errorMessage={errorMessage}
        action={{
          label: saveLabel,
          onPress: () => void runAction(onSave),
          isDisabled: isSaveDisabled || isSaving || completion !== null,
        }}
      />
    </EditorActionContext>
  );
}
