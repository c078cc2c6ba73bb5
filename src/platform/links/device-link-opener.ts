import { Linking } from 'react-native';

import type { LinkOpener } from './link-opener';

export const deviceLinkOpener: LinkOpener = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
