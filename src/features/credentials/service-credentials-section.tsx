import { router } from 'expo-router';

import { listCredentials } from '@/db/repositories/credentials';
import { getSettings } from '@/db/repositories/settings';
import type { SqlExecutor } from '@/db/sql-executor';
import { useQuery } from '@/db/use-query';
import { formatCount } from '@/domain/format-count';
import { useToday } from '@/features/costs/use-today';
import { QuerySection, Row, Section } from '@/ui';

import { getExpiryBadge } from './expiry-badge';

const MAX_ROW_COUNT = 5;

/** With the lock on, only the count leaves this function. */
async function loadServiceCredentials(executor: SqlExecutor, projectServiceId: string) {
  const { lockCredentials: isLockOn } = await getSettings(executor);
  const credentials = await listCredentials(executor, { projectServiceId });
  return {
    isLockOn,
    totalCount: credentials.length,
    visibleCredentials: isLockOn ? [] : credentials.slice(0, MAX_ROW_COUNT),
  };
}

export function ServiceCredentialsSection({ projectServiceId }: { projectServiceId: string }) {
  const today = useToday();
  const query = useQuery(loadServiceCredentials, projectServiceId);

  function openEditor(): void {
    router.push({ pathname: '/sheets/credential', params: { projectServiceId } });
  }

  function openList(): void {
    router.push({ pathname: '/projects/credential', params: { projectServiceId } });
  }

  return (
    <QuerySection title="Credentials" query={query}>
      {({ isLockOn, totalCount, visibleCredentials }) => (
        <Section
          title="Credentials"
          action={{ label: 'Add', accessibilityLabel: 'Add credential', onPress: openEditor }}
        >
          {totalCount === 0 && (
            <Row title="No credentials for this service yet." titleColor="secondaryText" />
          )}
          {isLockOn && totalCount > 0 && (
            <Row
              title={formatCount(totalCount, 'credential')}
              subtitle="Unlock to view"
              icon="lock"
              iconColor="green"
              hasChevron
              onPress={openList}
            />
          )}
          {visibleCredentials.map((credential) => (
            <Row
              key={credential.id}
              title={credential.name}
              icon="key"
              iconColor="amber"
              badge={getExpiryBadge(credential, today)}
              hasChevron
              onPress={() => router.push(`/projects/credential/${credential.id}`)}
            />
          ))}
          {!isLockOn && totalCount > MAX_ROW_COUNT && (
            <Row title={`Show all ${totalCount}`} titleColor="accent" onPress={openList} />
          )}
        </Section>
      )}
    </QuerySection>
  );
}
