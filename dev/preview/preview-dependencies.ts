import type { AppDependencies } from '@/platform/app-dependencies';
import { createAppPresence } from '@/platform/app-state/app-presence';
import type { Clipboard } from '@/platform/clipboard/clipboard';
import { deviceCryptography } from '@/platform/cryptography/device-cryptography';
import { createLocalKeyStore } from '@/platform/key-store/local-key-store';
import type { LinkOpener } from '@/platform/links/link-opener';
import { getDeviceLocalization } from '@/platform/localization/device-localization';
import { openDeviceSqlDriver } from '@/platform/sql/device-sql-driver';

import { FakeAppState } from '../fakes/fake-app-state';
import { FakeAuthentication } from '../fakes/fake-authentication';
import { FakeBilling } from '../fakes/fake-billing';
import { FakeNetwork } from '../fakes/fake-network';
import { FakeNotifications } from '../fakes/fake-notifications';
import { FakeScreenGuard } from '../fakes/fake-screen-guard';
import { createRelayTcpListener } from '../tcp-relay/relay-tcp-listener';
import { browserFilePicker, browserFileSharing } from './browser-files';
import { BrowserKeyStore, createBrowserFileStore, createBrowserStorage } from './browser-storage';
import type { PreviewSettings } from './preview-settings';

export type PreviewDependencies = ReturnType<typeof createPreviewDependencies>;

const browserClipboard: Clipboard = {
  copyText: (text) => navigator.clipboard.writeText(text),
  async copySecret(text, lifetimeMs) {
    await navigator.clipboard.writeText(text);
    // A browser refuses the write while the page has no focus.
    setTimeout(() => void navigator.clipboard.writeText('').catch(() => undefined), lifetimeMs);
  },
  readText: () => navigator.clipboard.readText(),
};

const browserLinkOpener: LinkOpener = {
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
};

/** The purchase outlives a reload, as it does in a store account. */
function createPersistentBilling(): FakeBilling {
  const billing = new FakeBilling(localStorage.getItem('entitlement') === 'pro' ? 'pro' : 'free');
  billing.subscribe((entitlement) => localStorage.setItem('entitlement', entitlement));
  return billing;
}

export function createPreviewDependencies(settings: PreviewSettings) {
  const clock = { now: () => Date.now() + settings.clockOffsetMs };
  const appState = new FakeAppState();
  const keychain = new BrowserKeyStore('keys');
  return {
    apiBaseUrl: settings.apiBaseUrl,
    appPresence: createAppPresence(appState, clock),
    appState,
    authentication: new FakeAuthentication(appState),
    billing: createPersistentBilling(),
    clipboard: browserClipboard,
    clock,
    cloudKeyStore: new BrowserKeyStore('cloud-keys'),
    cryptography: deviceCryptography,
    filePicker: browserFilePicker,
    fileSharing: browserFileSharing,
    fileStore: createBrowserFileStore(),
    keyStore: Object.assign(createLocalKeyStore(keychain), { keychain }),
    linkOpener: browserLinkOpener,
    localization: getDeviceLocalization(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
    openSqlDriver: settings.isDatabaseBroken
      ? () => Promise.reject(new Error('isDatabaseBroken is true'))
      : openDeviceSqlDriver,
    preferences: createBrowserStorage('preferences'),
    screenGuard: new FakeScreenGuard(),
    secureStorage: createBrowserStorage('keychain'),
    tcpListener: createRelayTcpListener(),
  } satisfies AppDependencies;
}
