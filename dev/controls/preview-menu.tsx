import { useRef, useState } from 'react';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';

import { PressableScale, radii, shadows, sizes, spacing, SystemIcon, Text, useColors } from '@/ui';
import type { MenuItem, MenuProps } from '@/ui/system-controls/system-controls';

const MENU_WIDTH = 250;

function MenuRow({ item, onClose }: { item: MenuItem; onClose: () => void }) {
  const colors = useColors();
  const color = item.isDestructive ? 'error' : 'text';
  const icon = item.isSelected ? 'check' : item.icon;
  return (
    <Pressable
      role="menuitem"
      disabled={item.isDisabled}
      onPress={() => {
        onClose();
        item.onSelect();
      }}
      style={({ pressed }) => [styles.item, pressed && { backgroundColor: colors.fill }]}
    >
      <Text color={item.isDisabled ? 'outline' : color} style={styles.itemLabel}>
        {item.label}
      </Text>
      {icon && <SystemIcon name={icon} color={color} />}
    </Pressable>
  );
}

export function PreviewMenu({ label, items, children }: MenuProps) {
  const colors = useColors();
  const viewport = useWindowDimensions();
  const triggerRef = useRef<ViewInstance>(null);
  const [position, setPosition] = useState<ViewStyle | null>(null);
  const closeMenu = () => setPosition(null);

  function openMenu() {
    triggerRef.current?.measureInWindow((x, y, width, height) => {
      const isInUpperHalf = y < viewport.height / 2;
      setPosition({
        left: Math.max(spacing.lg, x + width - MENU_WIDTH),
        ...(isInUpperHalf ? { top: y + height + spacing.xs } : { bottom: viewport.height - y }),
      });
    });
  }

  return (
    <View ref={triggerRef}>
      <PressableScale aria-label={label} aria-expanded={position !== null} onPress={openMenu}>
        {children}
      </PressableScale>
      {position && (
        <Modal transparent aria-label={label} onRequestClose={closeMenu}>
          <Pressable
            role="button"
            aria-label="Dismiss menu"
            onPress={closeMenu}
            style={styles.backdrop}
          />
          <ScrollView
            role="menu"
            style={[
              styles.menu,
              position,
              { backgroundColor: colors.card, borderColor: colors.separator },
            ]}
          >
            {items.map((item, index) => (
              <MenuRow key={index} item={item} onClose={closeMenu} />
            ))}
          </ScrollView>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, outlineWidth: 0 },
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    maxHeight: '45%',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  itemLabel: { flex: 1 },
});
