import { StyleSheet, View } from 'react-native';

import { getSelectedLabel, toMenuItems, type ChoiceProps } from '../controls/choice';
import { Menu } from '../controls/menu';
import { Row } from '../lists/row';
import { SystemIcon } from '../primitives/system-icon';
import { Text } from '../primitives/text';
import { sizes, spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/use-is-large-text';
import { FieldError } from './field-error';

/** Selects one of a few options from a menu. A long list needs `PickerRow`. */
export function SelectRow<Value>(props: ChoiceProps<Value> & { error?: string }) {
  const selectedLabel = getSelectedLabel(props) || 'Choose';
  const isLargeText = useIsLargeText();
  return (
    <View>
      <Row
        title={props.label}
        value={
          <View style={isLargeText ? styles.stackedMenu : styles.menu}>
            <Menu label={`${props.label}: ${selectedLabel}`} items={toMenuItems(props)}>
              <View style={[styles.trigger, !isLargeText && styles.inlineTrigger]}>
                <Text color="secondaryText" numberOfLines={1} style={styles.value}>
                  {selectedLabel}
                </Text>
                <SystemIcon name="unfold" color="secondaryText" size={sizes.smallIcon} />
              </View>
            </Menu>
          </View>
        }
      />
      <FieldError message={props.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { marginVertical: -spacing.sm },
  stackedMenu: { maxWidth: '100%' },
  trigger: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  inlineTrigger: { maxWidth: 200 },
  value: { flexShrink: 1 },
});
