import { StyleSheet, View } from 'react-native';

import { Menu } from '../controls/menu';
import { IconButton, IconCircle } from '../primitives/icon-button';
import type { HeaderAction } from '../system-controls/system-controls';
import { spacing } from '../theme/tokens';

interface HeaderActionsProps {
  actions: readonly HeaderAction[];
  /** False in a native bar, which draws its own background behind its items. */
  isRaised?: boolean;
}

export function HeaderActions({ actions, isRaised }: HeaderActionsProps) {
  return (
    <View style={[styles.actions, isRaised && styles.raisedActions]}>
      {actions.map((action) =>
        'items' in action ? (
          <Menu key={action.label} label={action.label} items={action.items}>
            <IconCircle icon={action.icon} isRaised={isRaised} />
          </Menu>
        ) : (
          <IconButton key={action.label} {...action} isRaised={isRaised} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  raisedActions: { gap: spacing.sm },
});
