import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

export const MONOSPACE_FONT = Platform.select({ ios: 'ui-monospace', default: 'monospace' });

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** For keys, values, hosts and tokens. */
  isMonospace?: boolean;
  /** Tabular figures, for amounts. */
  isTabular?: boolean;
  isBold?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isMonospace,
  isTabular,
  isBold,
  isCentered,
  style,
  ...textProps
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isMonospace && { fontFamily: MONOSPACE_FONT },
        isTabular && { fontVariant: ['tabular-nums'] },
        isBold && { fontWeight: typography.headline.fontWeight },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
