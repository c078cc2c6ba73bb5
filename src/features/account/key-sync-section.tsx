import { Platform } from 'react-native';

import { Row, Section } from '@/ui';

import { useSyncSnapshot } from './sync-context';

const CLOUD_KEYCHAIN = Platform.select({
  android: {
    name: 'Google Block Store',
    description:
      'Restores your key when you reinstall or set up a new Android device. It doesn’t reach one that’s already in use.',
  },
  default: {
    name: 'iCloud Keychain',
    description: 'Carries your key to your other Apple devices.',
  },
});

export function KeySyncSection() {
  const { outcome } = useSyncSnapshot();
  const isUnavailable = outcome?.status === 'synced' && !outcome.areKeysShared;
  return (
    <Section
      title="Encryption key"
      footer="The key to your credential values never goes to the sync server, and doesn’t cross between Apple and Android devices. An encrypted backup carries the values across."
    >
      <Row
        icon="key"
        iconColor="amber"
        title={CLOUD_KEYCHAIN.name}
        subtitle={
          isUnavailable
            ? 'Unavailable right now. Other devices can’t decrypt this one’s values until it’s back.'
            : CLOUD_KEYCHAIN.description
        }
      />
    </Section>
  );
}
