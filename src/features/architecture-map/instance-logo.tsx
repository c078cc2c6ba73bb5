import { StyleSheet, View } from 'react-native';

import type { CatalogService } from '@/domain/catalog/catalog';
import { ServiceLogo } from '@/features/catalog/service-logo';
import { radii, sizes, SystemIcon, tileColors } from '@/ui';

const ICON_TO_LOGO_RATIO = 0.56;

interface InstanceLogoProps {
  service: CatalogService | null;
  size?: number;
}

/** The logo of an instance's service, or a server icon when it has none. */
export function InstanceLogo({ service, size = sizes.rowLogo }: InstanceLogoProps) {
  if (service) return <ServiceLogo service={service} size={size} />;
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <SystemIcon name="server" color="onColor" size={Math.round(size * ICON_TO_LOGO_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tileColors.gray,
  },
});
