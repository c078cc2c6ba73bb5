import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDatabase } from '@/db/database-context';
import { useQuery } from '@/db/use-query';
import { formatCount } from '@/domain/format-count';
import type { Variable } from '@/domain/records/variable';
import { compareVariables, type VariablePair } from '@/domain/variables/compare-variables';
import { copyMissingVariables } from '@/operations/variables/copy-missing-variables';
import {
  findProjectEnvironments,
  type EnvironmentContents,
} from '@/operations/variables/load-environments';
import {
  Banner,
  EmptyState,
  ListScreen,
  MenuChip,
  QueryScreen,
  Row,
  Screen,
  showErrorToast,
  showToast,
  spacing,
  SystemIcon,
  type ListSection,
  type MenuItem,
} from '@/ui';

import { ValuePreview } from '../value-preview';
import { DifferentPairRow, MissingVariableRow } from './compare-rows';

const TITLE = 'Compare';

interface Direction {
  source: EnvironmentContents;
  target: EnvironmentContents;
}

type ListItem =
  | { kind: 'missing'; key: string; variable: Variable; direction: Direction }
  | { kind: 'different' | 'same'; key: string; pair: VariablePair<Variable> };

export function CompareScreen({
  projectId,
  environmentId,
}: {
  projectId: string;
  environmentId?: string;
}) {
  const query = useQuery(findProjectEnvironments, projectId);
  const [[leftId, rightId], setSelectedIds] = useState<(string | undefined)[]>([environmentId]);

  function renderEnvironments(environments: EnvironmentContents[]) {
    const left = environments.find(({ id }) => id === leftId) ?? environments[0];
    const others = environments.filter((environment) => environment !== left);
    const right = others.find(({ id }) => id === rightId) ?? others[0];
    if (!left || !right) {
      return (
        <Screen title={TITLE}>
          <EmptyState
            icon="compare"
            title="Nothing to compare yet"
            message="Add a second environment to this project first."
          />
        </Screen>
      );
    }
    const options = environments.map(({ id, name }) => ({ value: id, label: name }));
    // Choosing the environment of the other side swaps the two.
    const selectors = (
      <View style={styles.selectors}>
        <MenuChip
          label="First environment"
          isActive
          options={options}
          value={left.id}
          onChange={(id) => setSelectedIds([id, id === right.id ? left.id : right.id])}
        />
        <SystemIcon name="compare" color="secondaryText" />
        <MenuChip
          label="Second environment"
          isActive
          options={options}
          value={right.id}
          onChange={(id) => setSelectedIds([id === left.id ? right.id : left.id, id])}
        />
      </View>
    );
    return <Comparison left={left} right={right} selectors={selectors} />;
  }

  return (
    <QueryScreen query={query} recordName="project">
      {renderEnvironments}
    </QueryScreen>
  );
}

interface ComparisonProps {
  left: EnvironmentContents;
  right: EnvironmentContents;
  selectors: ReactNode;
}

function Comparison({ left, right, selectors }: ComparisonProps) {
  const database = useDatabase();
  const { onlyInLeft, onlyInRight, different, same } = useMemo(
    () => compareVariables(left.variables, right.variables),
    [left, right],
  );
  const hasSameKeys = onlyInLeft.length + onlyInRight.length === 0;
  const sharedKeyCount = different.length + same.length;

  function getAddMenuItems({ source, target }: Direction, variables: Variable[]): MenuItem[] {
    async function addKeys(copiesValues: boolean) {
      const addedCount = await copyMissingVariables(database, {
        sourceEnvironmentId: source.id,
        targetEnvironmentId: target.id,
        keys: variables.map(({ key }) => key),
        copiesValues,
      });
      showToast(`Added ${formatCount(addedCount, 'key')} to ${target.name}.`);
    }
    return [
      {
        label: 'Add without values',
        icon: 'add',
        onSelect: () => void addKeys(false).catch(showErrorToast),
      },
      {
        label: `Copy from ${source.name}`,
        icon: 'copy',
        onSelect: () => void addKeys(true).catch(showErrorToast),
      },
    ];
  }

  function getMissingSection(direction: Direction, variables: Variable[]): ListSection<ListItem> {
    const { id, name } = direction.target;
    return {
      key: id,
      title: `Missing in ${name}`,
      action: {
        label: 'Add all',
        accessibilityLabel: `Add all to ${name}`,
        items: getAddMenuItems(direction, variables),
      },
      items: variables.map((variable) => ({
        kind: 'missing',
        key: variable.key,
        variable,
        direction,
      })),
    };
  }

  function renderItem(item: ListItem) {
    switch (item.kind) {
      case 'missing':
        return (
          <MissingVariableRow
            variable={item.variable}
            menuItems={getAddMenuItems(item.direction, [item.variable])}
          />
        );
      case 'different':
        return <DifferentPairRow pair={item.pair} leftName={left.name} rightName={right.name} />;
      case 'same':
        return (
          <Row title={item.key} isMonospace subtitle={<ValuePreview variable={item.pair.left} />} />
        );
    }
  }

  return (
    <ListScreen
      title={TITLE}
      header={
        <>
          {selectors}
          {hasSameKeys && sharedKeyCount > 0 && (
            <Banner
              tone="success"
              message={`No missing keys. Both have the same ${formatCount(sharedKeyCount, 'key')}.`}
            />
          )}
        </>
      }
      sections={[
        getMissingSection({ source: left, target: right }, onlyInLeft),
        getMissingSection({ source: right, target: left }, onlyInRight),
        {
          key: 'different',
          title: 'Different',
          footer: 'Secrets are compared by credential and are not decrypted.',
          items: different.map((pair): ListItem => ({ kind: 'different', key: pair.key, pair })),
        },
        {
          key: 'same',
          title: 'Same in both',
          items: same.map((pair): ListItem => ({ kind: 'same', key: pair.key, pair })),
        },
      ]}
      getKey={({ key }) => key}
      renderItem={renderItem}
      placeholder={
        <EmptyState
          icon="compare"
          title="No variables yet"
          message="Add variables to one environment to see what the other is missing."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  selectors: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
