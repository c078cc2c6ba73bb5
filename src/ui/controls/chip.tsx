import { StyleSheet, View } from 'react-native';

import type { IconName } from '../primitives/icon-symbols';
import { PressableScale } from '../primitives/pressable-scale';
import { SystemIcon } from '../primitives/system-icon';
import { Text } from '../primitives/text';
import { radii, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { getSelectedLabel, toMenuItems, type ChoiceProps } from './choice';
import { Menu } from './menu';

interface ChipFaceProps {
  text: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
}

/** A 36-point pill whose vertical margins complete a 44-point touch target. */
export function ChipFace({ text, isSelected, trailingIcon }: ChipFaceProps) {
  const colors = useColors();
  const color = isSelected ? 'text' : 'secondaryText';
  const borderColor = isSelected ? colors.outline : colors.card;
  return (
    <View style={[styles.chip, { backgroundColor: colors.card, borderColor }]}>
      <Text variant="label" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      {trailingIcon && <SystemIcon name={trailingIcon} size={sizes.smallIcon} color={color} />}
    </View>
  );
}

export function Chip({
  label,
  onPress,
  ...faceProps
}: ChipFaceProps & { label: string; onPress: () => void }) {
  return (
    <PressableScale aria-label={label} onPress={onPress}>
      <ChipFace {...faceProps} />
    </PressableScale>
  );
}

/** A filter chip that opens a menu. `isActive` outlines it while the filter narrows the results. */
export function MenuChip<Value>(props: ChoiceProps<Value> & { isActive?: boolean }) {
  const selectedLabel = getSelectedLabel(props);
  return (
    <Menu label={`${props.label}: ${selectedLabel}`} items={toMenuItems(props)}>
      <ChipFace text={selectedLabel} isSelected={props.isActive} trailingIcon="chevronDown" />
    </Menu>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    maxWidth: 240,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
});
