import { Canvas, Group } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArchitectureMap } from '@/domain/architecture-map/architecture-map';
import { layoutThumbnail } from '@/domain/architecture-map/layout-thumbnail';
import { spacing, useColors } from '@/ui';

import { MapOverlay } from './map-overlay';
import { MapShapes } from './map-shapes';

const MAX_HEIGHT = 228;

/** A static picture of the top left of the map. */
export function MapThumbnail({ map }: { map: ArchitectureMap }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { layout, viewport, height } = useMemo(
    () => layoutThumbnail(map, { width, height: MAX_HEIGHT }, spacing.md),
    [map, width],
  );
  const transform = [
    { translateX: viewport.x },
    { translateY: viewport.y },
    { scale: viewport.scale },
  ];

  return (
    <View
      aria-hidden
      style={[styles.frame, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Canvas style={styles.canvas}>
        <Group transform={transform}>
          <MapShapes layout={layout} colors={colors} />
        </Group>
      </Canvas>
      <View style={[styles.overlay, { width: layout.width, height: layout.height, transform }]}>
        <MapOverlay layout={layout} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  canvas: { flex: 1 },
  overlay: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
