import { Modal, StyleSheet, View } from 'react-native';

import { Button, radii, shadows, spacing, Text, useColors } from '@/ui';
import type { AlertProps } from '@/ui/system-controls/system-controls';

const BUTTON_VARIANTS = { default: 'filled', cancel: 'tonal', destructive: 'destructive' } as const;

export function PreviewAlert({ title, message, buttons, onClose }: AlertProps) {
  const colors = useColors();
  return (
    <Modal transparent aria-label={title} onRequestClose={() => onClose(null)}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View
          role="alertdialog"
          aria-label={title}
          style={[styles.alert, { backgroundColor: colors.card }]}
        >
          <Text variant="headline">{title}</Text>
          {message !== undefined && (
            <Text variant="callout" color="secondaryText">
              {message}
            </Text>
          )}
          <View style={styles.buttons}>
            {buttons.map(({ label, style = 'default' }, index) => (
              <Button
                key={label}
                label={label}
                variant={BUTTON_VARIANTS[style]}
                isCompact
                onPress={() => onClose(index)}
                style={buttons.length > 2 ? styles.fullButton : styles.halfButton}
              />
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  alert: {
    width: 300,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  halfButton: { flexGrow: 1 },
  fullButton: { width: '100%' },
});
