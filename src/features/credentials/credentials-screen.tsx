import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { useFocusedQuery } from '@/db/use-query';
import { createCredentialFilter, listTags } from '@/domain/credentials/filter-credentials';
import { ServicesIllustration } from '@/features/catalog/services-illustration';
import { useToday } from '@/features/costs/use-today';
import { CredentialGate } from '@/features/lock/credential-gate';
import { RemindersBanner } from '@/features/reminders/reminders-banner';
import {
  listCredentialSummaries,
  type CredentialSummary,
} from '@/operations/credentials/load-credentials';
import { ChipRail, EmptyState, ListScreen, NoResultsState, QueryView, SearchField } from '@/ui';

import { CredentialRow } from './credential-row';
import { buildCredentialSections } from './credential-sections';

const ILLUSTRATION_SERVICE_IDS = ['github', 'claude', 'stripe', 'twilio', 'cloudflare', 'docker'];

const SETTINGS_BY_TAB = {
  credentials: { titleStyle: 'large', basePath: '/credentials' },
  projects: { titleStyle: 'inline', basePath: '/projects/credential' },
} as const;

const NO_CREDENTIALS: CredentialSummary[] = [];

/** The rail is not virtualized. Search finds the less used tags. */
const MAX_TAG_CHIPS = 40;

interface CredentialsScreenProps {
  /** The stack that shows the list and the credentials opened from it. */
  tab: keyof typeof SETTINGS_BY_TAB;
  /** Lists only this service's credentials. */
  projectServiceId?: string;
  initialQuery?: string;
}

function getCredentialId({ id }: CredentialSummary): string {
  return id;
}

export function CredentialsScreen(props: CredentialsScreenProps) {
  return (
    <CredentialGate title="Credentials" titleStyle={SETTINGS_BY_TAB[props.tab].titleStyle}>
      <CredentialList {...props} />
    </CredentialGate>
  );
}

function CredentialList({ tab, projectServiceId, initialQuery = '' }: CredentialsScreenProps) {
  const { titleStyle, basePath } = SETTINGS_BY_TAB[tab];
  const today = useToday();
  const credentialsQuery = useFocusedQuery(listCredentialSummaries, { projectServiceId });
  const [query, setQuery] = useState(initialQuery);
  const [selectedTag, setSelectedTag] = useState<string | null>(null);

  const credentials =
    credentialsQuery.status === 'success' ? credentialsQuery.data : NO_CREDENTIALS;
  const tags = useMemo(() => listTags(credentials).slice(0, MAX_TAG_CHIPS), [credentials]);
  const filterCredentials = useMemo(() => createCredentialFilter(credentials), [credentials]);
  const tag = selectedTag !== null && tags.includes(selectedTag) ? selectedTag : null;
  const sections = useMemo(
    () => buildCredentialSections(filterCredentials({ query, tag }), today),
    [filterCredentials, query, tag, today],
  );

  function openEditor(): void {
    router.push({ pathname: '/sheets/credential', params: { projectServiceId } });
  }

  const header = credentials.length > 0 && (
    <>
      <SearchField
        label="Search credentials"
        placeholder="Name or tag"
        value={query}
        onChangeText={setQuery}
      />
      {tags.length > 0 && (
        <ChipRail
          label="Tag"
          options={[
            { value: null, label: 'All' },
            ...tags.map((value) => ({ value, label: value })),
          ]}
          value={tag}
          onChange={setSelectedTag}
        />
      )}
      <RemindersBanner hasReminders={credentials.some(({ expiresAt }) => expiresAt !== null)} />
    </>
  );

  return (
    <ListScreen
      title="Credentials"
      titleStyle={titleStyle}
      actions={[{ label: 'New credential', icon: 'add', onPress: openEditor }]}
      header={header}
      sections={sections}
      getKey={getCredentialId}
      renderItem={(credential) => (
        <CredentialRow
          credential={credential}
          today={today}
          onPress={() => router.push(`${basePath}/${credential.id}`)}
        />
      )}
      placeholder={
        <QueryView query={credentialsQuery}>
          {({ length }) =>
            length > 0 ? (
              <NoResultsState query={query} />
            ) : (
              <NoCredentialsState onAdd={openEditor} />
            )
          }
        </QueryView>
      }
    />
  );
}

function NoCredentialsState({ onAdd }: { onAdd: () => void }) {
  return (
    <>
      <RemindersBanner hasReminders={false} />
      <EmptyState
        illustration={<ServicesIllustration icon="key" serviceIds={ILLUSTRATION_SERVICE_IDS} />}
        title="No credentials yet"
        message="Keep API keys, tokens and passwords here, encrypted on this device."
        action={{ label: 'Add a credential', onPress: onAdd }}
      />
    </>
  );
}
