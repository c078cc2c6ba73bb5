import { router } from 'expo-router';

import { useSettings } from '@/db/use-settings';
import { SyncSettingsSection } from '@/features/account/sync-settings-section';
import { BackupSettingsRows } from '@/features/backup/backup-settings-rows';
import { LockSettingsRow } from '@/features/lock/lock-settings-row';
import { McpSettingsSection } from '@/features/mcp-settings/mcp-settings-section';
import { RemindersSettingsRow } from '@/features/reminders/reminders-settings-row';
import { QueryView, Row, Screen, Section } from '@/ui';

import { APP_VERSION } from '@/platform/app-version';

export function SettingsScreen() {
  const settings = useSettings();
  return (
    <Screen title="Settings" titleStyle="large">
      <QueryView query={settings}>
        {({ entitlement }) => (
          <>
            <Section>
              <Row
                icon="sparkles"
                iconColor="indigo"
                title="Stacktally Pro"
                subtitle="Purchases"
                value={entitlement === 'pro' ? 'Active' : 'Upgrade'}
                hasChevron
                onPress={() => router.push('/sheets/paywall')}
              />
            </Section>
            <Section title="Security">
              <LockSettingsRow />
              <RemindersSettingsRow />
            </Section>
            <McpSettingsSection />
            <SyncSettingsSection />
            <Section title="Your data">
              <BackupSettingsRows />
              <Row
                icon="delete"
                iconColor="red"
                title="Wipe Data"
                titleColor="error"
                onPress={() => router.push('/sheets/wipe-data')}
              />
            </Section>
            <Section>
              <Row
                icon="info"
                title="Version and licenses"
                value={APP_VERSION}
                hasChevron
                onPress={() => router.push('/settings/about')}
              />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
