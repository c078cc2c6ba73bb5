import { StyleSheet, View } from 'react-native';

import { findBuiltInService } from '@/domain/catalog/catalog';
import { StateIcon, type IconName } from '@/ui';

import { ServiceLogo } from './service-logo';

const LOGO_POSITIONS = [
  { size: 40, left: 44, top: 0 },
  { size: 42, left: 172, top: 6 },
  { size: 44, left: 0, top: 60 },
  { size: 40, left: 218, top: 70 },
  { size: 36, left: 38, top: 128 },
  { size: 36, left: 178, top: 134 },
];

interface ServicesIllustrationProps {
  icon: IconName;
  /** Six IDs from the built-in catalog. */
  serviceIds: readonly string[];
}

/** An empty tab's icon, surrounded by service logos. */
export function ServicesIllustration({ icon, serviceIds }: ServicesIllustrationProps) {
  const services = serviceIds.map(findBuiltInService);
  return (
    <View style={styles.illustration}>
      <StateIcon icon={icon} />
      {LOGO_POSITIONS.map(({ size, left, top }, index) => (
        <View key={index} style={[styles.logo, { left, top }]}>
          {services[index] && <ServiceLogo service={services[index]} size={size} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 258, height: 170, alignItems: 'center', justifyContent: 'center' },
  logo: { position: 'absolute' },
});
