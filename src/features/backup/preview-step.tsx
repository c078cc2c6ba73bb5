import { usePreventRemove } from 'expo-router';

import { toCalendarDate } from '@/domain/dates/calendar-date';
import { formatDate } from '@/domain/dates/format-date';
import { formatCount } from '@/domain/format-count';
import { useRequestUnlock } from '@/features/lock/use-request-unlock';
import { restoreBackup, type RestoreCounts } from '@/operations/backup/restore-backup';
import { useOperationContext } from '@/operations/operation-context';
import { Banner, Button, playResultHaptic, Sheet, showToast, useCloseScreen, useSave } from '@/ui';

import { BackupHero } from './backup-hero';
import { ChangesSection, hasChanges } from './changes-section';
import { ContentsSection } from './contents-section';
import type { RestorePreview } from './enter-code-step';
import { UndecryptedBanner } from './undecrypted-banner';

const FAILURE_MESSAGE =
  'Couldn’t restore, and your data is unchanged. Check that this device has free space, then try again.';

interface PreviewStepProps {
  preview: RestorePreview;
  onRestored: (counts: RestoreCounts) => void;
}

export function PreviewStep({ preview, onRestored }: PreviewStepProps) {
  const { backup, summary, counts } = preview;
  const context = useOperationContext();
  const requestUnlock = useRequestUnlock();
  const closeScreen = useCloseScreen();
  const { runSave, isSaving: isRestoring, errorMessage } = useSave();
  const { locale } = context.dependencies.localization;

  // A closed sheet could not show a failure.
  usePreventRemove(isRestoring, () => showToast('Still restoring. One moment.'));

  async function startRestore(): Promise<void> {
    if (!(await requestUnlock('Unlock to restore a backup'))) return;
    onRestored(await restoreBackup(context, backup));
    playResultHaptic('success');
  }

  const footer = hasChanges(counts) ? (
    <Button
      label={isRestoring ? 'Restoring…' : 'Restore'}
      isBusy={isRestoring}
      onPress={() => runSave(startRestore)}
    />
  ) : (
    <Button label="Done" onPress={closeScreen} />
  );

  return (
    <Sheet title="Restore" errorMessage={errorMessage && FAILURE_MESSAGE} footer={footer}>
      <BackupHero
        icon="backup"
        color="teal"
        title={`From ${formatDate(toCalendarDate(summary.createdAt), locale)}`}
        subtitle="Restoring deletes nothing, and keeps your newer edits."
      />
      {!hasChanges(counts) && (
        <Banner
          tone="success"
          title="Nothing to restore"
          message="This device already has everything it can take from this backup."
        />
      )}
      {backup.invalidRecordCount > 0 && (
        <Banner
          title={`${formatCount(backup.invalidRecordCount, 'item')} will be left out`}
          message="This version of Stacktally can’t read them. Keep the file, and restore it again after an update."
        />
      )}
      <UndecryptedBanner credentials={summary.undecryptedCredentials} />
      <ContentsSection recordCounts={summary.recordCounts} />
      {hasChanges(counts) && <ChangesSection title="Items to restore" counts={counts} />}
    </Sheet>
  );
}
