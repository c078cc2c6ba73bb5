import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPlaceholderRect } from '@/domain/architecture-map/hit-test';
import type { MapArrow } from '@/domain/architecture-map/layout-arrow';
import type { MapColumn, MapLayout } from '@/domain/architecture-map/layout-map';
import { COLUMN_HEADER_HEIGHT, LABEL_HEIGHT } from '@/domain/architecture-map/map-metrics';
import {
  getEnvironmentAppearance,
  getEnvironmentTitle,
} from '@/features/environments/environment-appearance';
import { Dot, radii, sizes, spacing, SystemIcon, tileColors, useColors } from '@/ui';

import { InstanceCard } from './instance-card';
import { getRectStyle, MapText } from './map-text';

function ColumnHeader({ column: { environment, rect } }: { column: MapColumn }) {
  const dotColor = tileColors[getEnvironmentAppearance(environment.name).iconColor];
  return (
    <View style={[styles.header, getRectStyle({ ...rect, height: COLUMN_HEADER_HEIGHT })]}>
      <Dot color={dotColor} />
      <MapText variant="label" isBold style={styles.title}>
        {getEnvironmentTitle(environment.name)}
      </MapText>
    </View>
  );
}

function ColumnPlaceholder(props: { column: MapColumn; isHighlighted: boolean }) {
  const colors = useColors();
  const borderColor = props.isHighlighted ? colors.accent : colors.outline;
  return (
    <View
      style={[styles.placeholder, getRectStyle(getPlaceholderRect(props.column)), { borderColor }]}
    >
      <SystemIcon name="add" color="secondaryText" size={sizes.smallIcon} />
      <MapText variant="label" color="secondaryText">
        Add instance
      </MapText>
    </View>
  );
}

const ArrowLabel = memo(function ArrowLabel({ arrow }: { arrow: MapArrow }) {
  const colors = useColors();
  if (!arrow.labelRect) return null;
  return (
    <View style={[styles.labelFrame, getRectStyle(arrow.labelRect)]}>
      <View style={[styles.label, { backgroundColor: colors.fill }]}>
        <MapText variant="caption" color="secondaryText">
          {arrow.connection.label}
        </MapText>
      </View>
    </View>
  );
});

interface MapOverlayProps {
  layout: MapLayout;
  highlightedId?: string;
  /** Shows "Add instance" in each empty column. */
  hasPlaceholders?: boolean;
}

/** The map's text and logos, in map units. They are native views, for the system's fonts. */
export function MapOverlay({ layout, highlightedId, hasPlaceholders }: MapOverlayProps) {
  const placeholderColumns = layout.columns.filter(({ isEmpty }) => isEmpty && hasPlaceholders);
  return (
    <>
      {layout.columns.map((column) => (
        <ColumnHeader key={column.environment.id} column={column} />
      ))}
      {placeholderColumns.map((column) => (
        <ColumnPlaceholder
          key={column.environment.id}
          column={column}
          isHighlighted={column.environment.id === highlightedId}
        />
      ))}
      {layout.nodes.map((node) => (
        <InstanceCard
          key={node.instance.id}
          node={node}
          isHighlighted={node.instance.id === highlightedId}
        />
      ))}
      {layout.arrows.map((arrow) => (
        <ArrowLabel key={arrow.connection.id} arrow={arrow} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.button,
  },
  labelFrame: { alignItems: 'center' },
  label: {
    maxWidth: '100%',
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
  },
});
