import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDatabase } from '@/db/database-context';
import { createEnvironment } from '@/db/repositories/environments';
import { useQuery } from '@/db/use-query';
import { formatCount } from '@/domain/format-count';
import {
  listEnvironmentSummaries,
  type EnvironmentSummary,
} from '@/operations/variables/load-environments';
import {
  PressableScale,
  QuerySection,
  Row,
  RowFrame,
  Section,
  sizes,
  spacing,
  Text,
  type BadgeProps,
} from '@/ui';

import { getEnvironmentAppearance, getEnvironmentTitle } from './environment-appearance';
import { NamePrompt } from './name-prompt';
import { ReorderEnvironmentsSheet } from './reorder-environments-sheet';

function getBadge({ conflictCount, missingKeyCount }: EnvironmentSummary): BadgeProps | undefined {
  if (conflictCount > 0) return { label: formatCount(conflictCount, 'conflict'), tone: 'error' };
  return missingKeyCount > 0 ? { label: `${missingKeyCount} missing`, tone: 'warning' } : undefined;
}

function EnvironmentRow({ environment }: { environment: EnvironmentSummary }) {
  const { id, name, variableCount } = environment;
  return (
    <Row
      title={getEnvironmentTitle(name)}
      subtitle={variableCount === 0 ? 'No variables' : formatCount(variableCount, 'variable')}
      {...getEnvironmentAppearance(name)}
      badge={getBadge(environment)}
      hasChevron
      onPress={() => router.navigate(`/projects/environment/${id}`)}
    />
  );
}

export function ProjectEnvironmentsSection({ projectId }: { projectId: string }) {
  const database = useDatabase();
  const query = useQuery(listEnvironmentSummaries, projectId);
  const [openSheet, setOpenSheet] = useState<'create' | 'reorder' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const compareAction = {
    label: 'Compare',
    accessibilityLabel: 'Compare environments',
    onPress: () => router.navigate(`/projects/compare/${projectId}`),
  };

  return (
    <QuerySection title="Environments" query={query}>
      {(environments) => (
        <>
          <Section
            title="Environments"
            action={environments.length > 1 ? compareAction : undefined}
          >
            {environments.map((environment) => (
              <EnvironmentRow key={environment.id} environment={environment} />
            ))}
            <RowFrame>
              <View style={styles.actions}>
                <PressableScale
                  aria-label="Add environment"
                  style={[styles.action, styles.mainAction]}
                  onPress={() => setOpenSheet('create')}
                >
                  <Text color="accent">Add environment</Text>
                </PressableScale>
                {environments.length > 1 && (
                  <PressableScale
                    aria-label="Reorder environments"
                    style={styles.action}
                    onPress={() => setOpenSheet('reorder')}
                  >
                    <Text color="accent">Reorder</Text>
                  </PressableScale>
                )}
              </View>
            </RowFrame>
          </Section>
          {openSheet === 'create' && (
            <NamePrompt
              title="New environment"
              placeholder="Development"
              onSave={(name) => createEnvironment(database, { projectId, name })}
              onClose={closeSheet}
            />
          )}
          {openSheet === 'reorder' && (
            <ReorderEnvironmentsSheet environments={environments} onClose={closeSheet} />
          )}
        </>
      )}
    </QuerySection>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  mainAction: { flexGrow: 1 },
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
