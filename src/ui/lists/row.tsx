import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MoreMenu } from '../controls/menu';
import { Badge, type BadgeProps } from '../primitives/badge';
import type { IconName } from '../primitives/icon-symbols';
import { IconTile } from '../primitives/icon-tile';
import { SystemIcon } from '../primitives/system-icon';
import { Text } from '../primitives/text';
import type { MenuItem } from '../system-controls/system-controls';
import { opacities, sizes, spacing, type TileColor } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { useIsLargeText } from '../theme/use-is-large-text';
import { RowFrame } from './row-frame';

const MIN_TITLES_WIDTH = 104;

export interface RowProps {
  title: string;
  subtitle?: ReactNode;
  /** `accent` for a row that performs an action, `error` for a destructive one. */
  titleColor?: 'text' | 'secondaryText' | 'accent' | 'error';
  isMonospace?: boolean;
  icon?: IconName;
  iconColor?: TileColor;
  /** A logo or avatar, instead of `icon`. */
  leading?: ReactNode;
  /** Moves below the title when it does not fit. A node must not be pressable with `onPress`. */
  value?: ReactNode;
  /** The color of a string `value`. */
  valueColor?: 'text' | 'secondaryText';
  badge?: BadgeProps;
  /** Must not be pressable when the row has `onPress`. */
  trailing?: ReactNode;
  /** Only for a row that navigates. */
  hasChevron?: boolean;
  /** Makes the row a checkbox, or a radio button with `selectionRole`. */
  isSelected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
  isHighlighted?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  /** Adds a menu button, labeled "Actions for <title>", at the trailing edge. */
  menuItems?: readonly MenuItem[];
  /** Replaces the row's text for screen readers. */
  accessibilityLabel?: string;
}

function SelectionMark({
  isSelected,
  selectionRole,
}: Pick<RowProps, 'isSelected' | 'selectionRole'>) {
  if (isSelected === undefined) return null;
  if (selectionRole === 'radio') return isSelected && <SystemIcon name="check" color="accent" />;
  return (
    <SystemIcon
      name={isSelected ? 'checkCircle' : 'circle'}
      color={isSelected ? 'accent' : 'outline'}
      size={spacing.xl}
    />
  );
}

function selectLayout(isLargeText: boolean, hasTextValue: boolean) {
  if (isLargeText) return { body: styles.stackedBody, titles: styles.stackedTitles };
  return hasTextValue ? { body: styles.wrappingBody, titles: styles.wrappingTitles } : {};
}

function RowContent(props: RowProps) {
  const { title, subtitle, titleColor, isMonospace, icon, value, badge } = props;
  const isLargeText = useIsLargeText();
  const layout = selectLayout(isLargeText, typeof value === 'string');
  return (
    <RowFrame leading={icon ? <IconTile icon={icon} color={props.iconColor} /> : props.leading}>
      <View style={[styles.body, layout.body]}>
        <View style={[styles.titles, layout.titles]}>
          <Text
            variant={isMonospace ? 'label' : 'body'}
            color={titleColor}
            isMonospace={isMonospace}
            numberOfLines={isLargeText ? undefined : 2}
          >
            {title}
          </Text>
          {typeof subtitle === 'string' && subtitle !== '' && (
            <Text variant="footnote" color="secondaryText">
              {subtitle}
            </Text>
          )}
          {typeof subtitle !== 'string' && subtitle}
        </View>
        {typeof value === 'string' ? (
          <Text color={props.valueColor ?? 'secondaryText'} isTabular style={styles.value}>
            {value}
          </Text>
        ) : (
          value
        )}
        {badge && <Badge {...badge} />}
      </View>
      {props.trailing}
      <SelectionMark isSelected={props.isSelected} selectionRole={props.selectionRole} />
      {props.hasChevron && (
        <SystemIcon name="chevronRight" color="outline" size={sizes.smallIcon} />
      )}
      {props.menuItems && <View style={styles.menuSpacer} />}
    </RowFrame>
  );
}

export function Row(props: RowProps) {
  const { onPress, isSelected, selectionRole = 'checkbox', isDisabled, menuItems } = props;
  const colors = useColors();
  return (
    <View
      style={[
        props.isHighlighted && { backgroundColor: colors.accentSurface },
        isDisabled && styles.disabled,
      ]}
    >
      {onPress ? (
        <Pressable
          role={isSelected === undefined ? 'button' : selectionRole}
          aria-label={props.accessibilityLabel}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => pressed && { backgroundColor: colors.fill }}
        >
          <RowContent {...props} />
        </Pressable>
      ) : (
        <RowContent {...props} />
      )}
      {menuItems && (
        <View style={styles.menu}>
          <MoreMenu label={`Actions for ${props.title}`} items={menuItems} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  stackedBody: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  stackedTitles: { alignSelf: 'stretch' },
  // A value that leaves the titles less than their basis moves below them instead of breaking.
  wrappingBody: { flexWrap: 'wrap', alignContent: 'center', rowGap: spacing.xxs },
  wrappingTitles: { flexBasis: MIN_TITLES_WIDTH },
  value: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
  menuSpacer: { width: spacing.xl },
  menu: { position: 'absolute', top: 0, bottom: 0, right: spacing.xs, justifyContent: 'center' },
});
