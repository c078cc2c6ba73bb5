import { Group, Points } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { Point, Size } from '@/domain/architecture-map/geometry';
import type { Viewport } from '@/domain/architecture-map/viewport';

const DOT_SPACING = 16;
const DOT_SIZE = 1.5;
const DOT_OPACITY = 0.4;

/** Covers `size` and one more dot on each side, which panning shifts into view. */
function listDots({ width, height }: Size): Point[] {
  const dots: Point[] = [];
  for (let x = -DOT_SPACING; x <= width + DOT_SPACING; x += DOT_SPACING) {
    for (let y = -DOT_SPACING; y <= height + DOT_SPACING; y += DOT_SPACING) dots.push({ x, y });
  }
  return dots;
}

interface DotGridProps {
  size: Size;
  viewport: DerivedValue<Viewport>;
  color: string;
}

/** The canvas's background. It pans with the map and does not scale. */
export function DotGrid({ size, viewport, color }: DotGridProps) {
  const dots = useMemo(() => listDots(size), [size]);
  const transform = useDerivedValue(() => [
    { translateX: viewport.get().x % DOT_SPACING },
    { translateY: viewport.get().y % DOT_SPACING },
  ]);
  return (
    <Group transform={transform}>
      <Points
        points={dots}
        mode="points"
        color={color}
        opacity={DOT_OPACITY}
        style="stroke"
        strokeWidth={DOT_SIZE}
        strokeCap="round"
      />
    </Group>
  );
}
