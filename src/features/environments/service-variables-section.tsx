import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useQuery } from '@/db/use-query';
import { listServiceEnvironments } from '@/operations/variables/load-environments';
import { QuerySection, Row, Section, Text } from '@/ui';

import { openVariableEditor, VariableRow } from './variable-row';

const INITIAL_ROW_COUNT = 6;
const PAGE_ROW_COUNT = 30;

interface ServiceVariablesSectionProps {
  projectServiceId: string;
  highlightedVariableId?: string;
}

export function ServiceVariablesSection(props: ServiceVariablesSectionProps) {
  const { projectServiceId, highlightedVariableId } = props;
  const query = useQuery(listServiceEnvironments, projectServiceId);
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  const addVariable = () => openVariableEditor({ projectServiceId });

  return (
    <QuerySection title="Variables" query={query}>
      {(environments) => {
        const allRows = environments.flatMap(({ name, variables }) =>
          variables.map((variable) => ({ variable, environmentName: name })),
        );
        // The highlighted variable comes first, so it is visible without expanding the list.
        const rows = [
          ...allRows.filter(({ variable }) => variable.id === highlightedVariableId),
          ...allRows.filter(({ variable }) => variable.id !== highlightedVariableId),
        ];
        const nextRowCount = Math.min(rows.length - visibleRowCount, PAGE_ROW_COUNT);
        return (
          <Section
            title="Variables"
            action={{ label: 'Add', accessibilityLabel: 'Add variable', onPress: addVariable }}
          >
            {rows.length === 0 && (
              <Row title="No variables for this service yet." titleColor="secondaryText" />
            )}
            {rows.slice(0, visibleRowCount).map(({ variable, environmentName }) => (
              <VariableRow
                key={variable.id}
                variable={variable}
                trailing={
                  <Text
                    variant="footnote"
                    color="secondaryText"
                    numberOfLines={1}
                    style={styles.environment}
                  >
                    {environmentName}
                  </Text>
                }
                isHighlighted={variable.id === highlightedVariableId}
              />
            ))}
            {nextRowCount > 0 && (
              <Row
                title={`Show ${nextRowCount} more`}
                titleColor="accent"
                onPress={() => setVisibleRowCount(visibleRowCount + nextRowCount)}
              />
            )}
          </Section>
        );
      }}
    </QuerySection>
  );
}

const styles = StyleSheet.create({ environment: { maxWidth: '30%' } });
