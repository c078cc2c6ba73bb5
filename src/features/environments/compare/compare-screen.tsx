import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQuery } from '@/db/use-query';
import {
  loadProjectEnvironments,
  type EnvironmentContents,
} from '@/operations/variables/load-environments';
import { EmptyState, MenuChip, QueryScreen, Screen, spacing, SystemIcon } from '@/ui';

import { ComparisonList } from './comparison-list';

export function CompareScreen({
  projectId,
  environmentId,
}: {
  projectId: string;
  environmentId?: string;
}) {
  const query = useQuery(loadProjectEnvironments, projectId);
  const [[leftId, rightId], setSelectedIds] = useState<(string | undefined)[]>([environmentId]);

  function renderEnvironments(environments: EnvironmentContents[]) {
    const left = environments.find(({ id }) => id === leftId) ?? environments[0];
    const others = environments.filter((environment) => environment !== left);
    const right = others.find(({ id }) => id === rightId) ?? others[0];
    if (!left || !right) {
      return (
        <Screen title="Compare">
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
    return <ComparisonList left={left} right={right} selectors={selectors} />;
  }

  return (
    <QueryScreen query={query} recordName="project">
      {renderEnvironments}
    </QueryScreen>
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
