import { router } from 'expo-router';

import { useQuery } from '@/db/use-query';
import { useDependencies } from '@/platform/dependencies-context';
import { loadSyncSummary, type SyncSummary } from '@/sync/load-sync-summary';
import { QueryRow, Row, Section, showErrorToast, SwitchRow } from '@/ui';

import { PendingWipeBanners } from './pending-wipe-banners';
import { useSyncEngine, useSyncSnapshot } from './sync-context';
import { useSyncStatus } from './use-sync-status';

export function SyncSettingsSection() {
  const summary = useQuery(loadSyncSummary);
  return (
    <>
      <Section
        title="Sync"
        footer="The sync server can read everything you store except credential values."
      >
        <QueryRow title="Cloud sync" query={summary}>
          {(data) => <SyncRows summary={data} />}
        </QueryRow>
      </Section>
      <PendingWipeBanners />
    </>
  );
}

function SyncRows({ summary }: { summary: SyncSummary }) {
  const { isEnabled, email } = summary;
  const isAvailable = useDependencies().apiBaseUrl !== null;
  const engine = useSyncEngine();
  const { hasSession } = useSyncSnapshot();
  const status = useSyncStatus(summary);
  const offSubtitle = isAvailable
    ? 'Everything stays on this device'
    : 'Not available in this build';

  function changeEnabled(shouldEnable: boolean): void {
    if (shouldEnable && !hasSession) router.push('/sheets/sign-in');
    else engine.setEnabled(shouldEnable).catch(showErrorToast);
  }

  return (
    <>
      <SwitchRow
        icon="cloud"
        iconColor="blue"
        title="Cloud sync"
        subtitle={isEnabled ? status.title : offSubtitle}
        value={isEnabled}
        isDisabled={!isAvailable && !isEnabled}
        onChange={changeEnabled}
      />
      {(isEnabled || hasSession) && (
        <Row
          icon="account"
          title="Account"
          subtitle={email}
          hasChevron
          onPress={() => router.push('/settings/account')}
        />
      )}
    </>
  );
}
