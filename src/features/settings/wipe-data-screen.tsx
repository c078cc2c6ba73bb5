import { useState } from 'react';

import { useQuery } from '@/db/use-query';
import { useRequestUnlock } from '@/features/lock/use-request-unlock';
import { loadSyncSummary, type SyncSummary } from '@/sync/load-sync-summary';
import { Banner, Button, InputRow, QueryScreen, Row, Section, Sheet, useSave } from '@/ui';

import { useWipeDevice } from './use-wipe-device';

const CONFIRMATION_WORD = 'WIPE';

export function WipeDataScreen() {
  return (
    <QueryScreen query={useQuery(loadSyncSummary)} recordName="setting" isSheet>
      {(syncSummary) => <WipeDataSheet syncSummary={syncSummary} />}
    </QueryScreen>
  );
}

function WipeDataSheet({ syncSummary }: { syncSummary: SyncSummary }) {
  const includesCloudCopy = syncSummary.isEnabled;
  const keepsCloudCopy = !syncSummary.isEnabled && syncSummary.email !== null;
  const [confirmation, setConfirmation] = useState('');
  const { runSave, isSaving, errorMessage } = useSave();
  const requestUnlock = useRequestUnlock();
  const wipeDevice = useWipeDevice();

  async function confirmWipe(): Promise<void> {
    if (await requestUnlock('Confirm to wipe all data')) await wipeDevice({ includesCloudCopy });
  }

  return (
    <Sheet
      title="Wipe Data"
      errorMessage={errorMessage}
      footer={
        <Button
          label="Wipe all data"
          variant="destructive"
          isDisabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
          isBusy={isSaving}
          onPress={() => runSave(confirmWipe)}
        />
      }
    >
      <Banner
        title="This can’t be undone"
        message="Only a backup file can bring your data back. A Pro purchase stays with your store account."
      />
      <Section
        title="What gets erased"
        footer={
          keepsCloudCopy
            ? 'Sync is off, so any cloud copy stays. To erase it too, turn sync on first.'
            : undefined
        }
      >
        <Row
          icon="layers"
          iconColor="indigo"
          title="Projects"
          subtitle="Services, variables and maps"
        />
        <Row icon="key" iconColor="amber" title="Credentials" subtitle="And their encryption key" />
        <Row
          icon="chart"
          iconColor="green"
          title="Costs"
          subtitle="Plans, payments and reminders"
        />
        <Row icon="settings" title="Settings" subtitle="And paired assistants" />
        {includesCloudCopy && (
          <Row
            icon="cloud"
            iconColor="blue"
            title="Your cloud copy"
            subtitle="Other devices will ask whether to erase theirs"
          />
        )}
      </Section>
      <Section>
        <InputRow
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          kind="code"
          autoCapitalize="characters"
          value={confirmation}
          onChangeText={setConfirmation}
        />
      </Section>
    </Sheet>
  );
}
