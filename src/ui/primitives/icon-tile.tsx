import { StyleSheet, View } from 'react-native';

import { radii, sizes, tileColors, type TileColor } from '../theme/tokens';
import type { IconName } from './icon-symbols';
import { SystemIcon } from './system-icon';

const ICON_TO_TILE_RATIO = 0.62;

interface IconTileProps {
  icon: IconName;
  color?: TileColor;
  size?: number;
}

export function IconTile({ icon, color = 'gray', size = sizes.iconTile }: IconTileProps) {
  const borderRadius = (radii.tile * size) / sizes.iconTile;
  const backgroundColor = tileColors[color];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <SystemIcon name={icon} color="onColor" size={Math.round(size * ICON_TO_TILE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
