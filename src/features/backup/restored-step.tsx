import type { RestoreCounts } from '@/operations/backup/restore-backup';
import { Button, Sheet, useCloseScreen } from '@/ui';

import { BackupHero } from './backup-hero';
import { ChangesSection } from './changes-section';

export function RestoredStep({ counts }: { counts: RestoreCounts }) {
  const closeScreen = useCloseScreen();
  return (
    <Sheet title="Restore" footer={<Button label="Done" onPress={closeScreen} />}>
      <BackupHero
        icon="check"
        color="green"
        title="Backup restored"
        subtitle="Its projects, credentials and costs are on this device."
      />
      <ChangesSection
        title="Items"
        counts={counts}
        footer="A backup has no settings. On a new phone, check the lock, reminders and sync in Settings."
      />
    </Sheet>
  );
}
