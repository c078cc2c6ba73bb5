import type { AppDependencies } from '@/platform/app-dependencies';
import { createAppPresence } from '@/platform/app-state/app-presence';
import { deviceAppState } from '@/platform/app-state/device-app-state';
import { createDeviceAuthentication } from '@/platform/authentication/device-authentication';
import { createDeviceBilling } from '@/platform/billing/device-billing';
import { deviceClipboard } from '@/platform/clipboard/device-clipboard';
import { deviceClock } from '@/platform/clock/device-clock';
import { deviceCryptography } from '@/platform/cryptography/device-cryptography';
import { createDeviceFilePicker } from '@/platform/files/device-file-picker';
import { createDeviceFileSharing } from '@/platform/files/device-file-sharing';
import { createDeviceFileStore } from '@/platform/files/device-file-store';
import { deviceCloudKeyStore } from '@/platform/key-store/device-cloud-key-store';
import { deviceKeyStore } from '@/platform/key-store/device-key-store';
import { deviceLinkOpener } from '@/platform/links/device-link-opener';
import { getDeviceLocalization } from '@/platform/localization/device-localization';
import { createDeviceNetwork } from '@/platform/network/device-network';
import { createDeviceNotifications } from '@/platform/notifications/device-notifications';
import { deviceScreenGuard } from '@/platform/screen/device-screen-guard';
import { openDeviceSqlDriver } from '@/platform/sql/device-sql-driver';
import { devicePreferences, deviceSecureStorage } from '@/platform/storage/device-storage';
import { deviceTcpListener } from '@/platform/tcp/device-tcp-listener';

export function createDeviceDependencies(apiBaseUrl: string | null): AppDependencies {
  const appPresence = createAppPresence(deviceAppState, deviceClock);
  return {
    apiBaseUrl,
    appPresence,
    appState: deviceAppState,
    authentication: createDeviceAuthentication(appPresence),
    billing: createDeviceBilling(appPresence),
    clipboard: deviceClipboard,
    clock: deviceClock,
    cloudKeyStore: deviceCloudKeyStore,
    cryptography: deviceCryptography,
    filePicker: createDeviceFilePicker(appPresence),
    fileSharing: createDeviceFileSharing(appPresence),
    fileStore: createDeviceFileStore(),
    keyStore: deviceKeyStore,
    linkOpener: deviceLinkOpener,
    localization: getDeviceLocalization(),
    network: createDeviceNetwork(appPresence),
    notifications: createDeviceNotifications(appPresence),
    openSqlDriver: openDeviceSqlDriver,
    preferences: devicePreferences,
    screenGuard: deviceScreenGuard,
    secureStorage: deviceSecureStorage,
    tcpListener: deviceTcpListener,
  };
}
