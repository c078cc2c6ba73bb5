import { Platform } from 'react-native';

import { blockStoreKeyStore } from './block-store-key-store';
import { icloudKeyStore } from './icloud-key-store';
import type { KeyStore } from './key-store';

export const deviceCloudKeyStore: KeyStore =
  Platform.OS === 'ios' ? icloudKeyStore : blockStoreKeyStore;
