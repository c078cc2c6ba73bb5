import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapNode } from '@/domain/architecture-map/layout-map';
import { radii, sizes, spacing, useColors } from '@/ui';

import { listInstanceDetails } from '../describe-map';
import { InstanceLogo } from '../instance-logo';
import { getRectStyle, MapText } from './map-text';

interface InstanceCardProps {
  node: MapNode;
  isHighlighted: boolean;
}

export const InstanceCard = memo(function InstanceCard({ node, isHighlighted }: InstanceCardProps) {
  const colors = useColors();
  const { instance, rect } = node;
  const [detail] = listInstanceDetails(instance);
  return (
    <View
      testID={`map-instance-${instance.name}`}
      style={[
        styles.card,
        getRectStyle(rect),
        { backgroundColor: colors.card, borderColor: colors.separator },
        isHighlighted && [styles.highlighted, { borderColor: colors.accent }],
      ]}
    >
      <InstanceLogo service={instance.service} size={sizes.iconTile} />
      <View style={styles.text}>
        <MapText variant="label" isBold numberOfLines={detail === undefined ? 2 : 1}>
          {instance.name}
        </MapText>
        {detail !== undefined && (
          <MapText variant="caption" color="secondaryText" isMonospace={detail === instance.host}>
            {detail}
          </MapText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm + 1,
    borderWidth: 1,
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
  // The padding shrinks as the border grows, so that the content does not move.
  highlighted: { borderWidth: 2, paddingHorizontal: spacing.sm },
  text: { flex: 1 },
});
