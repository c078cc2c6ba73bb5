import { useMemo, type ReactNode } from 'react';

import { useDatabase } from '@/db/database-context';
import { formatCount } from '@/domain/format-count';
import type { Variable } from '@/domain/records/variable';
import { compareVariables, type VariablePair } from '@/domain/variables/compare-variables';
import { copyMissingVariables } from '@/operations/variables/copy-missing-variables';
import type { EnvironmentContents } from '@/operations/variables/load-environments';
import {
  Banner,
  EmptyState,
  ListScreen,
  Row,
  showErrorToast,
  showToast,
  type ListSection,
  type MenuItem,
} from '@/ui';

import { ValuePreview } from '../value-preview';
import { DifferentPairRow, MissingVariableRow } from './compare-rows';

interface Direction {
  source: EnvironmentContents;
  target: EnvironmentContents;
}

type ListItem =
  | { kind: 'missing'; key: string; variable: Variable; direction: Direction }
  | { kind: 'different' | 'same'; key: string; pair: VariablePair<Variable> };

interface ComparisonListProps {
  left: EnvironmentContents;
  right: EnvironmentContents;
  selectors: ReactNode;
}

export function ComparisonList({ left, right, selectors }: ComparisonListProps) {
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
      title="Compare"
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
