import { StyleSheet, View } from 'react-native';

import type { Variable } from '@/domain/records/variable';
import type { VariablePair } from '@/domain/variables/compare-variables';
import { Menu, Row, sizes, spacing, SystemIcon, Text, useIsLargeText, type MenuItem } from '@/ui';

import { ValuePreview } from '../value-preview';

export function MissingVariableRow({
  variable,
  menuItems,
}: {
  variable: Variable;
  menuItems: MenuItem[];
}) {
  return (
    <Row
      title={variable.key}
      isMonospace
      subtitle={<ValuePreview variable={variable} />}
      trailing={
        <Menu label={`Add ${variable.key}`} items={menuItems}>
          <View style={styles.addButton}>
            <SystemIcon name="add" color="accent" />
          </View>
        </Menu>
      }
    />
  );
}

interface DifferentPairRowProps {
  pair: VariablePair<Variable>;
  leftName: string;
  rightName: string;
}

export function DifferentPairRow({ pair, leftName, rightName }: DifferentPairRowProps) {
  return (
    <Row
      title={pair.key}
      isMonospace
      subtitle={
        <>
          <LabeledValue environmentName={leftName} variable={pair.left} />
          <LabeledValue environmentName={rightName} variable={pair.right} />
        </>
      }
    />
  );
}

function LabeledValue({
  environmentName,
  variable,
}: {
  environmentName: string;
  variable: Variable;
}) {
  const isInline = !useIsLargeText();
  return (
    <View style={isInline && styles.labeledValue}>
      <Text
        variant="footnote"
        color="secondaryText"
        numberOfLines={1}
        style={isInline && styles.label}
      >
        {environmentName}
      </Text>
      <View style={isInline && styles.value}>
        <ValuePreview variable={variable} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  labeledValue: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 3 },
  value: { flex: 7 },
});
