import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { MONOSPACE_FONT } from '../primitives/text';
import { typography, type TextVariant } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  variant?: TextVariant;
  isMonospace?: boolean;
  ref?: Ref<TextInputInstance>;
}

/** A themed text input with no frame or label. */
export function Input({ variant = 'body', isMonospace, style, ...inputProps }: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      {...inputProps}
      style={[
        styles.input,
        typography[variant],
        { color: colors.text },
        isMonospace && { fontFamily: MONOSPACE_FONT, fontSize: typography.label.fontSize },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
