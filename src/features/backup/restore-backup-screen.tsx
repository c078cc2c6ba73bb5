import { useState } from 'react';

import { useCaptureProtection } from '@/features/lock/use-capture-protection';
import { pickBackup, type PickedBackup } from '@/operations/backup/open-backup';
import type { RestoreCounts } from '@/operations/backup/restore-backup';
import { useDependencies } from '@/platform/dependencies-context';
import { EmptyState, Sheet, useSave } from '@/ui';

import { EnterCodeStep, type RestorePreview } from './enter-code-step';
import { PreviewStep } from './preview-step';
import { RestoredStep } from './restored-step';

/** Each step replaces the previous one's data, which releases the file and then its plaintext. */
type RestoreStep =
  | { name: 'choose-file' }
  | { name: 'enter-code'; file: PickedBackup }
  | { name: 'preview'; preview: RestorePreview }
  | { name: 'restored'; counts: RestoreCounts };

export function RestoreBackupScreen() {
  const { filePicker } = useDependencies();
  const [step, setStep] = useState<RestoreStep>({ name: 'choose-file' });
  const { runSave, isSaving: isPicking, errorMessage } = useSave();
  useCaptureProtection();

  function chooseFile(): void {
    void runSave(async () => {
      const file = await pickBackup(filePicker);
      if (file) setStep({ name: 'enter-code', file });
    });
  }

  switch (step.name) {
    case 'choose-file':
      return (
        <Sheet title="Restore" errorMessage={errorMessage}>
          <EmptyState
            icon="history"
            title="Restore from a backup"
            message="You need the backup file and its recovery code. You’ll see what’s inside before anything changes."
            action={{
              label: 'Choose file',
              icon: 'folder',
              isBusy: isPicking,
              onPress: chooseFile,
            }}
          />
        </Sheet>
      );
    case 'enter-code':
      return (
        <EnterCodeStep
          file={step.file}
          pickErrorMessage={errorMessage}
          onChooseFile={chooseFile}
          onOpened={(preview) => setStep({ name: 'preview', preview })}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          preview={step.preview}
          onRestored={(counts) => setStep({ name: 'restored', counts })}
        />
      );
    case 'restored':
      return <RestoredStep counts={step.counts} />;
  }
}
