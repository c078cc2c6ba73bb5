import { useWindowDimensions } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import type { Rect, Size } from '@/domain/architecture-map/geometry';
import {
  clampViewport,
  getInitialViewport,
  getTranslationLimits,
  zoomViewport,
  type Viewport,
} from '@/domain/architecture-map/viewport';
import { motion } from '@/ui';

/** A drag longer than this pans the map, and a shorter one is a tap. */
export const MAX_TAP_DISTANCE = 10;

const TIMING = { duration: motion.slowMs, easing: Easing.out(Easing.cubic) };

/** Pan, pinch and animation of the viewport, all on the UI thread. */
export function useMapViewport({ width, height }: Size, frame: Rect) {
  // A worklet copies what it captures to the UI thread, so it must not capture the whole layout.
  const mapSize = { width, height };
  const initialViewport = getInitialViewport(mapSize, frame, useWindowDimensions().fontScale);
  const x = useSharedValue(initialViewport.x);
  const y = useSharedValue(initialViewport.y);
  const scale = useSharedValue(initialViewport.scale);
  const hasPinched = useSharedValue(false);
  const viewport = useDerivedValue(() => ({ x: x.get(), y: y.get(), scale: scale.get() }));

  function getViewport(): Viewport {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }

  function setViewport(next: Viewport): void {
    'worklet';
    x.set(next.x);
    y.set(next.y);
    scale.set(next.scale);
  }

  /** Reanimated jumps to `target` when Reduce Motion is on. */
  function animateViewport(target: Viewport): void {
    x.set(withTiming(target.x, TIMING));
    y.set(withTiming(target.y, TIMING));
    scale.set(withTiming(target.scale, TIMING));
  }

  const pan = usePanGesture({
    minDistance: MAX_TAP_DISTANCE,
    averageTouches: true,
    onBegin: () => {
      'worklet';
      hasPinched.set(false);
      // Setting a shared value stops its animation.
      setViewport(getViewport());
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const moved = { x: x.get() + changeX, y: y.get() + changeY, scale: scale.get() };
      setViewport(clampViewport(moved, mapSize, frame));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      // Lifting one finger of a pinch before the other reports a velocity that is not a fling.
      if (hasPinched.get()) return;
      const limits = getTranslationLimits(mapSize, frame, scale.get());
      x.set(withDecay({ velocity: velocityX, clamp: limits.x }));
      y.set(withDecay({ velocity: velocityY, clamp: limits.y }));
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      hasPinched.set(true);
      const zoom = { factor: scaleChange, focalPoint: { x: focalX, y: focalY } };
      setViewport(zoomViewport(getViewport(), zoom, mapSize, frame));
    },
  });

  return { viewport, getViewport, animateViewport, gesture: useSimultaneousGestures(pan, pinch) };
}
