import { MenuView, type MenuAction } from '@expo/ui/community/menu';
import { View } from 'react-native';

import { playSelectionHaptic } from '../primitives/haptics';
import { ICON_SYMBOLS } from '../primitives/icon-symbols';
import type { MenuItem, MenuProps } from './system-controls';

function toMenuAction(item: MenuItem, index: number): MenuAction {
  const selectionState = item.isSelected ? 'on' : 'off';
  return {
    id: String(index),
    title: item.label,
    image: item.icon && ICON_SYMBOLS[item.icon][0],
    state: item.isSelected === undefined ? undefined : selectionState,
    attributes: { destructive: item.isDestructive, disabled: item.isDisabled },
  };
}

export function DeviceMenu({ label, items, children }: MenuProps) {
  return (
    <MenuView
      actions={items.map(toMenuAction)}
      onPressAction={({ nativeEvent }) => {
        playSelectionHaptic();
        items[Number(nativeEvent.event)]?.onSelect();
      }}
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}
