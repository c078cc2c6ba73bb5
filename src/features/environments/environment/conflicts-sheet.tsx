import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useDatabase } from '@/db/database-context';
import { deleteVariables } from '@/db/repositories/variables';
import { formatInstant } from '@/domain/dates/format-instant';
import { formatCount } from '@/domain/format-count';
import type { Variable } from '@/domain/records/variable';
import { groupByKey } from '@/domain/variables/group-by-key';
import type { EnvironmentContents } from '@/operations/variables/load-environments';
import { useDependencies } from '@/platform/dependencies-context';
import {
  Button,
  EmptyState,
  Footnote,
  GroupedList,
  ModalSheet,
  PressableScale,
  Row,
  sizes,
  spacing,
  Text,
  useConfirm,
  useSave,
} from '@/ui';

import { describeValue, ValuePreview } from '../value-preview';

interface ConflictsSheetProps {
  environment: EnvironmentContents;
  conflictingKeys: readonly string[];
  onClose: () => void;
}

export function ConflictsSheet({ environment, conflictingKeys, onClose }: ConflictsSheetProps) {
  const database = useDatabase();
  const { locale } = useDependencies().localization;
  const confirm = useConfirm();
  const { runSave, errorMessage } = useSave();
  const variablesByKey = groupByKey(environment.variables);

  async function keepVariable({ id, key }: Variable) {
    const otherIds = (variablesByKey.get(key) ?? [])
      .map((other) => other.id)
      .filter((otherId) => otherId !== id);
    const isConfirmed = await confirm({
      title: `Keep this ${key}?`,
      message: `This deletes ${formatCount(otherIds.length, 'other variable')} with that key. Credentials are kept.`,
      confirmLabel: 'Keep this one',
      isDestructive: true,
    });
    if (isConfirmed) await deleteVariables(database, otherIds);
  }

  function openCredential({ credentialId }: Variable) {
    onClose();
    router.navigate(`/projects/credential/${credentialId}`);
  }

  function renderDefinition(variable: Variable) {
    const groupName = environment.groups.find(({ id }) => id === variable.envGroupId)?.name;
    const date = formatInstant(variable.updatedAt, locale);
    return (
      <Row
        title={variable.key}
        isMonospace
        subtitle={
          <>
            <ValuePreview variable={variable} />
            <Text variant="footnote" color="secondaryText">{`${groupName} · ${date}`}</Text>
            {variable.credentialId !== null && !variable.hasMissingCredential && (
              <PressableScale
                aria-label={`View value of ${variable.key} in ${groupName}, updated ${date}`}
                onPress={() => openCredential(variable)}
                style={styles.link}
              >
                <Text variant="label" color="accent">
                  View value
                </Text>
              </PressableScale>
            )}
          </>
        }
        value={
          <Button
            label="Keep"
            accessibilityLabel={`Keep ${variable.key} with ${describeValue(variable)}, in ${groupName}, updated ${date}`}
            variant="tonal"
            isCompact
            onPress={() => void runSave(() => keepVariable(variable))}
          />
        }
      />
    );
  }

  return (
    <ModalSheet title="Resolve conflicts" onClose={onClose} errorMessage={errorMessage} hasList>
      <GroupedList
        header={
          conflictingKeys.length > 0 && (
            <Footnote>A .env file holds one value for each key. Choose the one to keep.</Footnote>
          )
        }
        sections={conflictingKeys.map((key) => ({ key, items: variablesByKey.get(key) ?? [] }))}
        getKey={({ id }) => id}
        renderItem={renderDefinition}
        placeholder={
          <EmptyState
            icon="checkCircle"
            title="No conflicts left"
            message="Every key has one value."
            action={{ label: 'Done', onPress: onClose }}
          />
        }
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.sm },
});
