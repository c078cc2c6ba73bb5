import { router } from 'expo-router';

import { Row } from '@/ui';

export function BackupSettingsRows() {
  return (
    <>
      <Row
        icon="backup"
        iconColor="teal"
        title="Back up"
        subtitle="Everything in one encrypted file"
        hasChevron
        onPress={() => router.push('/sheets/create-backup')}
      />
      <Row
        icon="history"
        iconColor="blue"
        title="Restore from a backup"
        hasChevron
        onPress={() => router.push('/sheets/restore-backup')}
      />
    </>
  );
}
