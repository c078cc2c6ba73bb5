import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import type { CreatedBackup } from '@/operations/backup/create-backup';
import { useDependencies } from '@/platform/dependencies-context';
import {
  Button,
  EmptyState,
  Row,
  Section,
  Sheet,
  showErrorToast,
  useCloseScreen,
  useConfirm,
  useSave,
} from '@/ui';

import { BackupHero } from './backup-hero';
import { RecoveryCodeCard } from './recovery-code-card';
import { UndecryptedBanner } from './undecrypted-banner';
import { useRelock } from './use-relock';

/** Shows the recovery code, and shares the file once the user confirms that the code is stored. */
export function SaveBackupStep({ backup }: { backup: CreatedBackup }) {
  const { fileSharing } = useDependencies();
  const closeScreen = useCloseScreen();
  const confirm = useConfirm();
  const { isLocked, unlock } = useRelock('Unlock to see the recovery code');
  const { runSave, isSaving: isSharing, errorMessage } = useSave();
  const [isCodeStored, setIsCodeStored] = useState(false);
  // Neither system reports whether the share sheet saved the file, so sharing stays available.
  const [wasShared, setWasShared] = useState(false);
  const [isDiscarded, setIsDiscarded] = useState(false);

  usePreventRemove(!wasShared && !isDiscarded, async ({ repeat }) => {
    const isConfirmed = await confirm({
      title: 'Discard this backup?',
      message: 'The file hasn’t been saved. A new backup will have a new code.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDiscarded(true);
    repeat();
  });

  function shareBackup(): void {
    void runSave(async () => {
      await fileSharing.shareFile(backup.file);
      setWasShared(true);
    });
  }

  if (isLocked) {
    return (
      <Sheet title="Back up">
        <EmptyState
          icon="lock"
          title="Your backup is locked"
          message="Confirm it’s you to see the recovery code and save the file."
          action={{
            label: 'Unlock',
            icon: 'lockOpen',
            onPress: () => void unlock().catch(showErrorToast),
          }}
        />
      </Sheet>
    );
  }

  const footer = wasShared ? (
    <>
      <Button label="Done" onPress={closeScreen} />
      <Button label="Save the file again" variant="card" isBusy={isSharing} onPress={shareBackup} />
    </>
  ) : (
    <>
      <Section>
        <Row
          title="I’ve stored my recovery code"
          isSelected={isCodeStored}
          onPress={() => setIsCodeStored(!isCodeStored)}
        />
      </Section>
      <Button
        label="Save backup file"
        icon="share"
        isDisabled={!isCodeStored}
        isBusy={isSharing}
        onPress={shareBackup}
      />
    </>
  );

  return (
    <Sheet title="Back up" errorMessage={errorMessage} footer={footer}>
      <BackupHero
        icon="key"
        color="amber"
        title="Your recovery code"
        subtitle="It’s shown only this once. Put it in your password manager, or write it down."
      />
      <RecoveryCodeCard recoveryCode={backup.recoveryCode} />
      <UndecryptedBanner credentials={backup.summary.undecryptedCredentials} />
      {wasShared && (
        <Section footer="Before you tap Done, check that the file arrived somewhere other than this phone.">
          <Row icon="backup" iconColor="teal" title={backup.file.name} />
        </Section>
      )}
    </Sheet>
  );
}
