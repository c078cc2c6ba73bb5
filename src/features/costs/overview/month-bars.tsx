import { Canvas, Group, Line, Rect } from '@shopify/react-native-skia';

import type { ChargeGroup } from '@/domain/spend/group-charges';
import { radii, useColors } from '@/ui';

export const PLOT_HEIGHT = 112;
const MAX_BAR_WIDTH = 56;
const BAR_TO_SLOT_RATIO = 0.7;
const MIN_BAR_HEIGHT = 2;

interface MonthBarsProps {
  months: readonly ChargeGroup[];
  /** The amount at the upper gridline. */
  maxMinor: number;
  width: number;
  selectedMonth: string | null;
}

/** Draws the gridlines, and one bar per month with its estimated part above its paid part. */
export function MonthBars({ months, maxMinor, width, selectedMonth }: MonthBarsProps) {
  const colors = useColors();
  const slotWidth = width / months.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_TO_SLOT_RATIO);
  const radius = Math.min(radii.tile, barWidth / 4);

  function renderBar({ key, totalMinor, estimatedMinor }: ChargeGroup, index: number) {
    if (totalMinor === 0) return null;
    const height = Math.max(MIN_BAR_HEIGHT, (totalMinor / maxMinor) * PLOT_HEIGHT);
    const estimatedHeight = (estimatedMinor / totalMinor) * height;
    const x = slotWidth * index + (slotWidth - barWidth) / 2;
    const y = PLOT_HEIGHT - height;
    // The outline extends below the canvas, so only the upper corners appear rounded.
    const outline = {
      rect: { x, y, width: barWidth, height: height + radius },
      rx: radius,
      ry: radius,
    };
    // Unselected bars turn gray: a faded paid color would look like the estimated one.
    const isDimmed = selectedMonth !== null && selectedMonth !== key;
    const paidColor = isDimmed ? colors.outline : colors.accent;
    const estimatedColor = isDimmed ? colors.fill : colors.accentMuted;
    return (
      <Group key={key} clip={outline}>
        <Rect x={x} y={y} width={barWidth} height={estimatedHeight} color={estimatedColor} />
        <Rect
          x={x}
          y={y + estimatedHeight}
          width={barWidth}
          height={height - estimatedHeight}
          color={paidColor}
        />
      </Group>
    );
  }

  return (
    <Canvas style={{ width, height: PLOT_HEIGHT }}>
      {[0.5, PLOT_HEIGHT / 2, PLOT_HEIGHT - 0.5].map((y) => (
        <Line
          key={y}
          p1={{ x: 0, y }}
          p2={{ x: width, y }}
          color={colors.separator}
          strokeWidth={1}
        />
      ))}
      {months.map(renderBar)}
    </Canvas>
  );
}
