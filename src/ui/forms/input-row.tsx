import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { RowFrame } from '../lists/row-frame';
import { Text } from '../primitives/text';
import { sizes, spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/use-is-large-text';
import { FieldError } from './field-error';
import { Input, type InputProps } from './input';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const KEYBOARD_PROPS = {
  text: {},
  /** Keys, secrets and hosts. An ASCII keyboard has no smart quotes or dashes on iOS. */
  code: {
    ...VERBATIM_INPUT,
    autoComplete: 'off',
    smartInsertDelete: false,
    keyboardType: 'ascii-capable',
  },
  url: { ...VERBATIM_INPUT, inputMode: 'url' },
  email: { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'email' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export interface InputRowProps extends Omit<InputProps, 'aria-label' | 'style' | 'variant'> {
  label: string;
  /** Replaces `label` for screen readers when several fields share it. */
  accessibilityLabel?: string;
  /** Selects the keyboard. `code` also selects the monospace font. */
  kind?: keyof typeof KEYBOARD_PROPS;
  /** Puts the label above the input. It is the default for multiline, code and URL input. */
  isStacked?: boolean;
  error?: string;
  trailing?: ReactNode;
}

export function InputRow({
  label,
  accessibilityLabel = label,
  kind = 'text',
  isStacked,
  error,
  trailing,
  ...inputProps
}: InputRowProps) {
  const isLargeText = useIsLargeText();
  const { multiline } = inputProps;
  const isLabelAbove =
    isLargeText || (isStacked ?? (multiline || kind === 'code' || kind === 'url'));
  return (
    <View>
      <RowFrame>
        <View style={isLabelAbove ? styles.stackedField : styles.inlineField}>
          <Text
            aria-hidden
            variant={isLabelAbove ? 'footnote' : 'body'}
            color={isLabelAbove ? 'secondaryText' : 'text'}
          >
            {label}
          </Text>
          <Input
            aria-label={accessibilityLabel}
            enterKeyHint={multiline ? undefined : 'done'}
            isMonospace={kind === 'code'}
            {...KEYBOARD_PROPS[kind]}
            {...inputProps}
            style={[
              isLabelAbove ? styles.stackedInput : styles.inlineInput,
              multiline && styles.multilineInput,
            ]}
          />
        </View>
        {trailing}
      </RowFrame>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  inlineField: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  inlineInput: { flex: 1, minHeight: sizes.touchTarget, textAlign: 'right' },
  stackedField: { flex: 1, paddingTop: spacing.md },
  stackedInput: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    paddingVertical: spacing.sm,
  },
  multilineInput: {
    minHeight: 88,
    maxHeight: 240,
    marginTop: 0,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
