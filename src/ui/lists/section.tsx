import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Menu } from '../controls/menu';
import { PressableScale } from '../primitives/pressable-scale';
import { SystemIcon } from '../primitives/system-icon';
import { Text } from '../primitives/text';
import type { MenuItem } from '../system-controls/system-controls';
import { sizes, spacing } from '../theme/tokens';
import { Card } from './card';

export type SectionAction = { label: string; accessibilityLabel?: string } & (
  { onPress: () => void } | { items: readonly MenuItem[] }
);

function SectionActionButton({ action }: { action: SectionAction }) {
  const accessibilityLabel = action.accessibilityLabel ?? action.label;
  const face = (
    <View style={styles.action}>
      <Text variant="callout" color="accent">
        {action.label}
      </Text>
      {'items' in action && <SystemIcon name="chevronDown" color="accent" size={sizes.smallIcon} />}
    </View>
  );
  return 'items' in action ? (
    <Menu label={accessibilityLabel} items={action.items}>
      {face}
    </Menu>
  ) : (
    <PressableScale aria-label={accessibilityLabel} onPress={() => action.onPress()}>
      {face}
    </PressableScale>
  );
}

export function SectionHeader({ title, action }: { title: string; action?: SectionAction }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {action && <SectionActionButton action={action} />}
    </View>
  );
}

export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="footnote" color="secondaryText" style={styles.footnote}>
      {children}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  action?: SectionAction;
  footer?: string;
  isPadded?: boolean;
  children: ReactNode;
}

/** A card of rows, with an optional title above it and a footnote below. */
export function Section({ title, action, footer, isPadded, children }: SectionProps) {
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} action={action} />}
      <Card isPadded={isPadded}>{children}</Card>
      {footer !== undefined && <Footnote>{footer}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
  },
  footnote: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
