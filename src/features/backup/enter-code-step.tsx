import { useState } from 'react';

import { summarizeBackup, type BackupSummary } from '@/domain/backup/backup-contents';
import { BackupError } from '@/domain/backup/backup-error';
import { ValidationError } from '@/domain/errors';
import { openBackup, type OpenedBackup, type PickedBackup } from '@/operations/backup/open-backup';
import { previewRestore, type RestoreCounts } from '@/operations/backup/restore-backup';
import { useOperationContext } from '@/operations/operation-context';
import { Button, InputRow, playResultHaptic, Row, Section, Sheet, useSave } from '@/ui';

import { BackupHero } from './backup-hero';

export interface RestorePreview {
  backup: OpenedBackup;
  summary: BackupSummary;
  counts: RestoreCounts;
}

interface EnterCodeStepProps {
  file: PickedBackup;
  /** Why the last attempt to replace `file` failed. */
  pickErrorMessage: string | null;
  onChooseFile: () => void;
  onOpened: (preview: RestorePreview) => void;
}

function isCodeError(error: unknown): error is Error {
  return (
    error instanceof ValidationError ||
    (error instanceof BackupError && error.reason === 'wrong-code')
  );
}

export function EnterCodeStep({
  file,
  pickErrorMessage,
  onChooseFile,
  onOpened,
}: EnterCodeStepProps) {
  const context = useOperationContext();
  const { runSave, isSaving: isOpening, errorMessage } = useSave();
  const [recoveryCode, setRecoveryCode] = useState('');
  const [progress, setProgress] = useState(0);
  // An error describes one file, so it is not shown after the user chooses another.
  const [attempt, setAttempt] = useState<{ file: PickedBackup; codeError?: string } | null>(null);
  const currentAttempt = attempt?.file === file ? attempt : null;

  async function openFile(): Promise<void> {
    const { cryptography } = context.dependencies;
    setAttempt({ file });
    setProgress(0);
    try {
      const backup = await openBackup(cryptography, file.envelope, recoveryCode, setProgress);
      const counts = await previewRestore(context, backup);
      onOpened({ backup, summary: summarizeBackup(backup), counts });
    } catch (error) {
      if (!isCodeError(error)) throw error;
      playResultHaptic('error');
      setAttempt({ file, codeError: error.message });
    }
  }

  const busyLabel = progress > 0 ? `Opening… ${Math.round(progress * 100)}%` : 'Opening…';
  return (
    <Sheet
      title="Restore"
      errorMessage={(currentAttempt && errorMessage) ?? pickErrorMessage}
      footer={
        <Button
          label={isOpening ? busyLabel : 'Open backup'}
          isBusy={isOpening}
          onPress={() => runSave(openFile)}
        />
      }
    >
      <BackupHero
        icon="key"
        color="amber"
        title="Enter the code"
        subtitle="You got it when you created this backup."
      />
      <Section footer="Capitals, spaces and dashes don’t matter.">
        <InputRow
          label="Recovery code"
          kind="code"
          placeholder="32 digits and letters"
          autoCapitalize="characters"
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="go"
          readOnly={isOpening}
          value={recoveryCode}
          error={currentAttempt?.codeError}
          onChangeText={(text) => {
            setRecoveryCode(text);
            setAttempt(null);
          }}
          onSubmitEditing={() => void runSave(openFile)}
        />
      </Section>
      <Section>
        <Row icon="backup" iconColor="teal" title={file.name} />
        <Row
          title="Choose another file"
          titleColor="accent"
          isDisabled={isOpening}
          onPress={onChooseFile}
        />
      </Section>
    </Sheet>
  );
}
