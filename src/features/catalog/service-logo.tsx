import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { CatalogService } from '@/domain/catalog/catalog';
import { radii, sizes, Text, tileColors, useColors } from '@/ui';

import { findLogoAsset } from './service-logos.generated';

const INITIAL_TO_LOGO_RATIO = 0.45;

interface ServiceLogoProps {
  service: Pick<CatalogService, 'name' | 'iconKey'>;
  size?: number;
}

/** A service's logo on a circle of its brand color, or its initial. It is decorative. */
export function ServiceLogo({ service, size = sizes.rowLogo }: ServiceLogoProps) {
  const colors = useColors();
  const asset = service.iconKey === null ? undefined : findLogoAsset(service.iconKey);
  const frame = { width: size, height: size };

  if (asset === undefined) {
    const [initial = ''] = service.name;
    return (
      <View aria-hidden style={[styles.circle, frame, { backgroundColor: tileColors.gray }]}>
        <Text
          isBold
          color="onColor"
          allowFontScaling={false}
          style={{ fontSize: size * INITIAL_TO_LOGO_RATIO }}
        >
          {initial.toUpperCase()}
        </Text>
      </View>
    );
  }

  // The border keeps a white or black circle visible on a card of the same color.
  return (
    <View
      aria-hidden
      style={[styles.circle, styles.outlined, frame, { borderColor: colors.separator }]}
    >
      <Image source={asset} recyclingKey={service.iconKey} alt="" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outlined: { borderWidth: StyleSheet.hairlineWidth },
  image: { width: '100%', height: '100%', borderRadius: radii.pill },
});
