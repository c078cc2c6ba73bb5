import { useMemo, useState } from 'react';

import { useQuery } from '@/db/use-query';
import { formatCount } from '@/domain/format-count';
import type { Variable } from '@/domain/records/variable';
import { listConflictingKeys } from '@/domain/variables/find-conflicts';
import { formatKeyList } from '@/domain/variables/format-key-list';
import { ServiceLogo } from '@/features/catalog/service-logo';
import {
  loadEnvironmentDetail,
  type EnvironmentDetail,
} from '@/operations/variables/load-environments';
import {
  Banner,
  EmptyState,
  Hero,
  IconTile,
  ListScreen,
  NoResultsState,
  QueryScreen,
  Row,
  SearchField,
  sizes,
  type ListSection,
} from '@/ui';

import { getEnvironmentAppearance, getEnvironmentTitle } from '../environment-appearance';
import { NamePrompt } from '../name-prompt';
import { openVariableEditor, VariableRow } from '../variable-row';
import { ConflictsSheet } from './conflicts-sheet';
import { useEnvironmentActions } from './use-environment-actions';

const MIN_SEARCHABLE_VARIABLE_COUNT = 8;

/** A variable, or the placeholder row of an empty group. */
type ListItem = Variable | { id: string; isEmptyGroup: true };

interface EnvironmentScreenProps {
  environmentId: string;
  highlightedVariableId?: string;
}

export function EnvironmentScreen({
  environmentId,
  highlightedVariableId,
}: EnvironmentScreenProps) {
  const query = useQuery(loadEnvironmentDetail, environmentId);
  return (
    <QueryScreen query={query} recordName="environment">
      {(detail) => (
        <EnvironmentList detail={detail} highlightedVariableId={highlightedVariableId} />
      )}
    </QueryScreen>
  );
}

function EnvironmentList(props: { detail: EnvironmentDetail; highlightedVariableId?: string }) {
  const { detail, highlightedVariableId } = props;
  const { project, environment, services } = detail;
  const { groups, variables } = environment;
  const actions = useEnvironmentActions(detail);
  const [searchText, setSearchText] = useState('');
  const [isResolving, setIsResolving] = useState(false);
  const conflictingKeys = useMemo(() => listConflictingKeys(variables), [variables]);
  const { icon, iconColor } = getEnvironmentAppearance(environment.name);

  const keyFragment = searchText.trim().toUpperCase().replace(/\s+/g, '_');
  const matches = variables.filter(({ key }) => key.includes(keyFragment));
  const sections = groups.map((group): ListSection<ListItem> => {
    const items = matches.filter(({ envGroupId }) => envGroupId === group.id);
    return {
      key: group.id,
      title: group.name,
      action: {
        label: 'Edit',
        accessibilityLabel: `Edit group ${group.name}`,
        items: actions.getGroupMenuItems(group),
      },
      items:
        items.length === 0 && keyFragment === '' ? [{ id: group.id, isEmptyGroup: true }] : items,
    };
  });

  function renderItem(item: ListItem) {
    if ('isEmptyGroup' in item) {
      const addToGroup = () =>
        openVariableEditor({ environmentId: environment.id, envGroupId: item.id });
      return <Row title="Add the first variable" titleColor="accent" onPress={addToGroup} />;
    }
    const service = services.find(({ id }) => id === item.projectServiceId)?.catalogService;
    return (
      <VariableRow
        variable={item}
        isHighlighted={item.id === highlightedVariableId}
        hasConflict={conflictingKeys.includes(item.key)}
        trailing={service && <ServiceLogo service={service} size={sizes.smallLogo} />}
      />
    );
  }

  const header = (
    <>
      <Hero
        leading={<IconTile icon={icon} color={iconColor} size={sizes.heroLogo} />}
        title={getEnvironmentTitle(environment.name)}
        subtitle={`${project.name} · ${formatCount(variables.length, 'variable')}`}
      />
      {conflictingKeys.length > 0 && (
        <Banner
          title={formatCount(conflictingKeys.length, 'conflict')}
          message={`Defined more than once: ${formatKeyList(conflictingKeys)}.`}
          action={{ label: 'Resolve', onPress: () => setIsResolving(true) }}
        />
      )}
      {(variables.length >= MIN_SEARCHABLE_VARIABLE_COUNT || searchText !== '') && (
        <SearchField
          label="Search keys"
          placeholder="Search keys"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </>
  );

  return (
    <>
      <ListScreen
        title={getEnvironmentTitle(environment.name)}
        titleStyle="hidden"
        actions={[
          { label: 'Add variable', icon: 'add', onPress: actions.addVariable },
          { label: 'Export .env', icon: 'share', onPress: actions.exportFile },
          { label: 'Environment actions', icon: 'more', items: actions.environmentMenuItems },
        ]}
        header={header}
        sections={sections}
        getKey={({ id }) => id}
        renderItem={renderItem}
        scrollToKey={highlightedVariableId}
        placeholder={
          keyFragment === '' ? (
            <EmptyState
              icon="terminal"
              title="No variables yet"
              message="Bring in a .env file or add them one by one. Secrets are encrypted on this device."
              action={{ label: 'Import .env', onPress: actions.importFile }}
              secondaryAction={{ label: 'Add a variable', onPress: actions.addVariable }}
            />
          ) : (
            <NoResultsState query={searchText} />
          )
        }
      />
      {actions.nameRequest && (
        <NamePrompt {...actions.nameRequest} onClose={actions.closeNamePrompt} />
      )}
      {isResolving && (
        <ConflictsSheet
          environment={environment}
          conflictingKeys={conflictingKeys}
          onClose={() => setIsResolving(false)}
        />
      )}
    </>
  );
}
