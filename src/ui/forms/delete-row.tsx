import { useConfirm } from '../feedback/dialogs';
import { Row } from '../lists/row';
import { useEditorAction } from '../screens/editor-sheet';

interface DeleteRowProps {
  label: string;
  /** The message names what is deleted with the record. */
  confirmation: { title: string; message?: string };
  onDelete: () => Promise<unknown>;
}

/** A row of an editor that confirms, deletes the record and closes the sheet. */
export function DeleteRow({ label, confirmation, onDelete }: DeleteRowProps) {
  const confirm = useConfirm();
  const runEditorAction = useEditorAction();

  function deleteRecord() {
    void runEditorAction(async () => {
      const isConfirmed = await confirm({
        ...confirmation,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return 'keep-open';
      await onDelete();
    });
  }

  return <Row title={label} titleColor="error" onPress={deleteRecord} />;
}
