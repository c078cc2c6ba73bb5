import { router } from 'expo-router';

import { useQuery } from '@/db/use-query';
import type { CredentialVersion } from '@/domain/credentials/credential-versions';
import { CredentialGate } from '@/features/lock/credential-gate';
import { useCaptureProtection } from '@/features/lock/use-capture-protection';
import {
  loadCredentialDetail,
  type CredentialDetail,
  type CredentialUsage,
} from '@/operations/credentials/load-credentials';
import { useDependencies } from '@/platform/dependencies-context';
import { Banner, Hero, ListScreen, QueryScreen, Row, Section, sizes } from '@/ui';

import { CredentialIcon } from '../credential-icon';
import { CredentialFieldsSection } from './credential-fields-section';
import { DeleteCredentialRow } from './delete-credential-row';
import { formatInstant } from '@/domain/dates/format-instant';
import { PreviousValueRow } from './previous-value-row';
import { UsageRow } from './usage-row';
import { ValueCard } from './value-card';

type DetailItem = CredentialUsage | CredentialVersion;

function getItemKey(item: DetailItem): string {
  return 'variableId' in item ? item.variableId : String(item.version);
}

interface CredentialDetailScreenProps {
  credentialId: string;
  highlightedVariableId?: string;
}

export function CredentialDetailScreen(props: CredentialDetailScreenProps) {
  useCaptureProtection();
  return (
    <CredentialGate title="">
      <CredentialLoader key={props.credentialId} {...props} />
    </CredentialGate>
  );
}

function CredentialLoader({ credentialId, highlightedVariableId }: CredentialDetailScreenProps) {
  const query = useQuery(loadCredentialDetail, credentialId);
  return (
    <QueryScreen query={query} recordName="credential">
      {(detail) => (
        <CredentialContent detail={detail} highlightedVariableId={highlightedVariableId} />
      )}
    </QueryScreen>
  );
}

function CredentialContent({
  detail,
  highlightedVariableId,
}: {
  detail: CredentialDetail;
  highlightedVariableId?: string;
}) {
  const { locale } = useDependencies().localization;
  const { credential, usages } = detail;
  const { id, name, projectName, catalogService } = credential;
  const [currentVersion, ...previousVersions] = detail.versions;

  function openEditor(): void {
    router.push({ pathname: '/sheets/credential', params: { credentialId: id } });
  }

  return (
    <ListScreen<DetailItem>
      title={name}
      titleStyle="hidden"
      actions={[{ label: 'Edit credential', icon: 'edit', onPress: openEditor }]}
      header={
        <>
          <Hero
            leading={<CredentialIcon service={catalogService} size={sizes.heroLogo} />}
            title={name}
            subtitle={[projectName, catalogService?.name].filter(Boolean).join(' · ')}
          />
          {currentVersion ? (
            <ValueCard key={currentVersion.version} version={currentVersion} />
          ) : (
            <Banner
              tone="accent"
              icon="sync"
              title="The value hasn’t synced yet"
              message="It appears here when it arrives. If it was deleted on another device, edit this credential to enter a new one."
            />
          )}
          <CredentialFieldsSection credential={credential} />
        </>
      }
      sections={[
        { key: 'usages', title: 'Used by', items: usages },
        { key: 'versions', title: 'Previous values', items: previousVersions },
      ]}
      getKey={getItemKey}
      renderItem={(item) =>
        'variableId' in item ? (
          <UsageRow usage={item} isHighlighted={item.variableId === highlightedVariableId} />
        ) : (
          // The key stops a recycled cell from showing another version's revealed value.
          <PreviousValueRow key={item.version} credentialId={id} version={item} />
        )
      }
      footer={
        <>
          <Section>
            <Row title="Updated" value={formatInstant(credential.updatedAt, locale)} />
            <Row title="Created" value={formatInstant(credential.createdAt, locale)} />
          </Section>
          <Section>
            <DeleteCredentialRow detail={detail} />
          </Section>
        </>
      }
    />
  );
}
