import { useState } from 'react';

import { countRecordsByType } from '@/db/queries/backup-records';
import { useQuery } from '@/db/use-query';
import type { RecordCounts } from '@/domain/backup/backup-contents';
import { useCaptureProtection } from '@/features/lock/use-capture-protection';
import { useRequestUnlock } from '@/features/lock/use-request-unlock';
import { createBackup, type CreatedBackup } from '@/operations/backup/create-backup';
import { useOperationContext } from '@/operations/operation-context';
import { Button, EmptyState, QueryScreen, Sheet, useCloseScreen, useSave } from '@/ui';

import { BackupHero } from './backup-hero';
import { ContentsSection } from './contents-section';
import { SaveBackupStep } from './save-backup-step';

export function CreateBackupScreen() {
  const recordCounts = useQuery(countRecordsByType);
  const [backup, setBackup] = useState<CreatedBackup | null>(null);
  // From the first step, so the protection is in effect before the code renders.
  useCaptureProtection();

  if (backup) return <SaveBackupStep backup={backup} />;
  return (
    <QueryScreen query={recordCounts} recordName="backup" isSheet>
      {(counts) =>
        Object.values(counts).some((count) => count > 0) ? (
          <CreateStep recordCounts={counts} onCreated={setBackup} />
        ) : (
          <EmptyStep />
        )
      }
    </QueryScreen>
  );
}

interface CreateStepProps {
  recordCounts: RecordCounts;
  onCreated: (backup: CreatedBackup) => void;
}

function CreateStep({ recordCounts, onCreated }: CreateStepProps) {
  const context = useOperationContext();
  const requestUnlock = useRequestUnlock();
  const { runSave, isSaving: isCreating, errorMessage } = useSave();

  async function startBackup(): Promise<void> {
    if (await requestUnlock('Unlock to create a backup')) onCreated(await createBackup(context));
  }

  return (
    <Sheet
      title="Back up"
      errorMessage={errorMessage}
      footer={
        <Button
          label={isCreating ? 'Encrypting…' : 'Create backup'}
          isBusy={isCreating}
          onPress={() => runSave(startBackup)}
        />
      }
    >
      <BackupHero
        icon="backup"
        color="teal"
        title="One encrypted file"
        subtitle="Restore it on any iPhone or Android phone, with a recovery code that only you have."
      />
      <ContentsSection
        recordCounts={recordCounts}
        footer="Credential values and project logos are included. Settings and paired assistants are not."
      />
    </Sheet>
  );
}

function EmptyStep() {
  const closeScreen = useCloseScreen();
  return (
    <Sheet title="Back up">
      <EmptyState
        icon="backup"
        title="Nothing to back up yet"
        message="Add a project or a credential, then come back to save a copy."
        action={{ label: 'Go back', onPress: closeScreen }}
      />
    </Sheet>
  );
}
