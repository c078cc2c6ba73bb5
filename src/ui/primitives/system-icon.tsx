import { SymbolView } from 'expo-symbols';
import { PixelRatio, Platform } from 'react-native';

import { sizes, type ColorName } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { ICON_SYMBOLS, type IconName } from './icon-symbols';

interface SystemIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function SystemIcon({ name, size = sizes.icon, color = 'text' }: SystemIconProps) {
  const colors = useColors();
  const [sfSymbol, materialSymbol] = ICON_SYMBOLS[name];
  // Android draws the symbol as text, which the font scale would enlarge beyond its frame.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <SymbolView
      aria-hidden
      name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
      size={glyphSize}
      style={{ width: size, height: size }}
      tintColor={colors[color]}
    />
  );
}
