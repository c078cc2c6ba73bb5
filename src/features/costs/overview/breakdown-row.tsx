import { Pressable, StyleSheet, View } from 'react-native';

import type { ServiceCategory } from '@/domain/catalog/catalog';
import {
  getBreakdownLabel,
  type BreakdownDimension,
  type ChargeSource,
} from '@/domain/spend/cost-report';
import { ServiceLogo } from '@/features/catalog/service-logo';
import { ProjectAvatar } from '@/features/projects/project-avatar';
import {
  IconTile,
  Meter,
  RowFrame,
  sizes,
  spacing,
  SystemIcon,
  Text,
  useColors,
  useIsLargeText,
  type IconName,
  type TileColor,
} from '@/ui';

const CATEGORY_TILES: Record<ServiceCategory, { icon: IconName; color: TileColor }> = {
  language: { icon: 'code', color: 'amber' },
  framework: { icon: 'layers', color: 'indigo' },
  cloud: { icon: 'cloud', color: 'blue' },
  database: { icon: 'backup', color: 'green' },
  vps: { icon: 'server', color: 'teal' },
  ai: { icon: 'sparkles', color: 'purple' },
  payments: { icon: 'creditCard', color: 'pink' },
  monitoring: { icon: 'chart', color: 'orange' },
  other: { icon: 'tag', color: 'gray' },
};

interface BreakdownRowProps {
  /** Any source in the row's group. */
  source: ChargeSource;
  dimension: BreakdownDimension;
  amountText: string;
  /** The row's part of the total, from 0 to 1. */
  share: number;
  onPress: () => void;
}

function BreakdownIcon({ source, dimension }: Pick<BreakdownRowProps, 'source' | 'dimension'>) {
  if (dimension === 'project')
    return <ProjectAvatar project={source.project} size={sizes.rowLogo} />;
  if (dimension === 'service') return <ServiceLogo service={source.service} size={sizes.rowLogo} />;
  return <IconTile {...CATEGORY_TILES[source.service.category]} size={sizes.rowLogo} />;
}

export function BreakdownRow({ source, dimension, amountText, share, onPress }: BreakdownRowProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const label = getBreakdownLabel(source, dimension);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${amountText}, ${Math.round(share * 100)}% of the total`}
      onPress={onPress}
      style={({ pressed }) => pressed && { backgroundColor: colors.fill }}
    >
      <RowFrame leading={<BreakdownIcon source={source} dimension={dimension} />}>
        <View style={styles.body}>
          <View style={!isLargeText && styles.titleLine}>
            <Text numberOfLines={2} style={styles.title}>
              {label}
            </Text>
            <Text isBold isTabular>
              {amountText}
            </Text>
          </View>
          <Meter fraction={share} />
        </View>
        <SystemIcon name="chevronRight" color="outline" size={sizes.smallIcon} />
      </RowFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm, paddingVertical: spacing.md },
  titleLine: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  title: { flexShrink: 1 },
});
