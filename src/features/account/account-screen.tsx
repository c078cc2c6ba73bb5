import { router } from 'expo-router';

import { useQuery } from '@/db/use-query';
import { loadSyncSummary, type SyncSummary } from '@/sync/load-sync-summary';
import {
  Button,
  EmptyState,
  Hero,
  IconTile,
  QueryView,
  Row,
  Screen,
  Section,
  showErrorToast,
  sizes,
} from '@/ui';

import { AccountActions } from './account-actions';
import { CloudWipeChoices } from './cloud-wipe-choices';
import { KeySyncSection } from './key-sync-section';
import { useSyncEngine, useSyncSnapshot } from './sync-context';
import { SyncProblems } from './sync-problems';
import { useSyncStatus } from './use-sync-status';

function openSignIn(): void {
  router.push('/sheets/sign-in');
}

export function AccountScreen() {
  const summary = useQuery(loadSyncSummary);
  const { hasSession } = useSyncSnapshot();
  return (
    <Screen title="Account">
      <QueryView query={summary}>
        {(data) =>
          data.isEnabled || hasSession ? (
            <AccountDetails summary={data} />
          ) : (
            <EmptyState
              icon="cloud"
              title="You’re signed out"
              message="Your data is on this device. Sign in to sync it with your others."
              action={{ label: 'Sign in', onPress: openSignIn }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function AccountDetails({ summary }: { summary: SyncSummary }) {
  const { title, detail, icon, color } = useSyncStatus(summary);
  return (
    <>
      <Hero
        leading={<IconTile icon={icon} color={color} size={sizes.heroLogo} />}
        title={title}
        subtitle={detail}
      />
      <MainAction isEnabled={summary.isEnabled} />
      <SyncProblems summary={summary} />
      <Section>
        <Row icon="mail" iconColor="blue" title="Email" subtitle={summary.email} />
      </Section>
      <KeySyncSection />
      <AccountActions summary={summary} />
    </>
  );
}

function MainAction({ isEnabled }: { isEnabled: boolean }) {
  const engine = useSyncEngine();
  const { outcome, isRunning } = useSyncSnapshot();

  if (!isEnabled)
    return (
      <Button
        label="Turn on sync"
        onPress={() => void engine.setEnabled(true).catch(showErrorToast)}
      />
    );
  if (outcome?.status === 'sign-in-required')
    return <Button label="Sign in" onPress={openSignIn} />;
  if (outcome?.status === 'cloud-wiped')
    return <CloudWipeChoices generation={outcome.generation} />;
  return <Button label="Sync now" icon="sync" isBusy={isRunning} onPress={engine.syncNow} />;
}
