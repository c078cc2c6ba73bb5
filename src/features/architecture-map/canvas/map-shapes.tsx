import { Path, RoundedRect } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { formatArrowPaths } from '@/domain/architecture-map/arrow-paths';
import type { MapArrow } from '@/domain/architecture-map/layout-arrow';
import type { MapLayout } from '@/domain/architecture-map/layout-map';
import { radii, type Palette } from '@/ui';

const COLUMN_OPACITY = 0.05;
const ARROW_WIDTH = 1.5;

function Arrows({ arrows, color }: { arrows: MapArrow[]; color: string }) {
  const { lines, heads } = useMemo(() => formatArrowPaths(arrows), [arrows]);
  if (arrows.length === 0) return null;
  return (
    <>
      <Path path={lines} color={color} style="stroke" strokeWidth={ARROW_WIDTH} />
      <Path path={heads} color={color} />
    </>
  );
}

interface MapShapesProps {
  layout: MapLayout;
  colors: Palette;
  /** A connection to highlight, or an instance whose outgoing connections to highlight. */
  highlightedId?: string;
}

/** The columns and arrows, in map units. It must be a descendant of a Skia canvas. */
export function MapShapes({ layout, colors, highlightedId }: MapShapesProps) {
  const highlightedArrows = layout.arrows.filter(({ connection }) =>
    [connection.id, connection.fromInstanceId].some((id) => id === highlightedId),
  );
  return (
    <>
      {layout.columns.map(({ environment, rect }) => (
        <RoundedRect
          key={environment.id}
          {...rect}
          r={radii.card}
          color={colors.text}
          opacity={COLUMN_OPACITY}
        />
      ))}
      <Arrows arrows={layout.arrows} color={colors.outline} />
      <Arrows arrows={highlightedArrows} color={colors.accent} />
    </>
  );
}
