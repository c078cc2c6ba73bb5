import { Canvas, Group } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { adjustViewport } from '@/domain/architecture-map/adjust-viewport';
import type { Point, Size } from '@/domain/architecture-map/geometry';
import { findMapTarget, type MapTarget } from '@/domain/architecture-map/hit-test';
import type { MapLayout } from '@/domain/architecture-map/layout-map';
import { getFitViewport, toMapPoint } from '@/domain/architecture-map/viewport';
import { sizes, spacing, useColors } from '@/ui';

import { DotGrid } from './dot-grid';
import { MapOverlay } from './map-overlay';
import { MapShapes } from './map-shapes';
import { MAX_TAP_DISTANCE, useMapViewport } from './use-map-viewport';

export interface MapCanvasHandle {
  fitMap: () => void;
}

interface MapCanvasProps {
  ref: Ref<MapCanvasHandle>;
  layout: MapLayout;
  size: Size;
  /** The height at the bottom of `size` that controls cover. */
  bottomInset: number;
  accessibilityLabel: string;
  selectedId: string | undefined;
  onPressTarget: (target: MapTarget) => void;
}

export function MapCanvas({
  ref,
  layout,
  size,
  bottomInset,
  accessibilityLabel,
  selectedId,
  onPressTarget,
}: MapCanvasProps) {
  const colors = useColors();
  const frame = {
    x: spacing.lg,
    y: spacing.sm,
    width: size.width - 2 * spacing.lg,
    height: size.height - spacing.sm - bottomInset,
  };
  const { viewport, getViewport, animateViewport, gesture } = useMapViewport(layout, frame);
  const [pressedId, setPressedId] = useState<string>();
  const highlightedId = pressedId ?? selectedId;

  useImperativeHandle(ref, () => ({
    fitMap: () => animateViewport(getFitViewport(layout, frame)),
  }));

  const previousLayout = useRef(layout);
  const keepMapInView = useEffectEvent(() =>
    animateViewport(adjustViewport(getViewport(), previousLayout.current, layout, frame)),
  );
  useEffect(() => {
    if (previousLayout.current !== layout) keepMapInView();
    previousLayout.current = layout;
  }, [layout]);

  function findTarget(screenPoint: Point): MapTarget | null {
    const current = getViewport();
    const tolerance = sizes.touchTarget / 2 / current.scale;
    return findMapTarget(layout, toMapPoint(screenPoint, current), tolerance);
  }

  const tap = useTapGesture({
    testID: 'map-tap',
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onBegin: (event) => setPressedId(findTarget(event)?.id),
    onActivate: (event) => {
      const target = findTarget(event);
      if (target) onPressTarget(target);
    },
    onFinalize: () => setPressedId(undefined),
  });
  const allGestures = useCompetingGestures(gesture, tap);

  const transform = useDerivedValue(() => {
    const { x, y, scale } = viewport.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  const overlayStyle = useAnimatedStyle(() => ({ transform: transform.get() }));

  return (
    <GestureDetector gesture={allGestures}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        style={styles.surface}
      >
        <Canvas style={styles.canvas}>
          <DotGrid size={size} viewport={viewport} color={colors.outline} />
          <Group transform={transform}>
            <MapShapes layout={layout} colors={colors} highlightedId={highlightedId} />
          </Group>
        </Canvas>
        <Animated.View
          aria-hidden
          style={[styles.overlay, { width: layout.width, height: layout.height }, overlayStyle]}
        >
          <MapOverlay layout={layout} highlightedId={highlightedId} hasPlaceholders />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  canvas: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
