import type { AppDependencies } from '@/platform/app-dependencies';
import { createAppPresence } from '@/platform/app-state/app-presence';

import { FakeAppState } from '../dev/fakes/fake-app-state';
import { FakeAuthentication } from '../dev/fakes/fake-authentication';
import { FakeBilling } from '../dev/fakes/fake-billing';
import { FakeNetwork } from '../dev/fakes/fake-network';
import { FakeNotifications } from '../dev/fakes/fake-notifications';
import { FakeScreenGuard } from '../dev/fakes/fake-screen-guard';
import { FakeClipboard } from './fakes/fake-clipboard';
import { FakeClock } from './fakes/fake-clock';
import { FakeFilePicker, FakeFileSharing, FakeFileStore } from './fakes/fake-files';
import { FakeKeyStore } from './fakes/fake-key-store';
import { FakeLinkOpener } from './fakes/fake-link-opener';
import { FakeStorage } from './fakes/fake-storage';
import { nodeCryptography } from './node-cryptography';
import { openNodeSqlDriver } from './node-sql-driver';
import { nodeTcpListener } from './node-tcp-listener';

export interface TestDependencyOptions {
  apiBaseUrl?: string;
  databasePath?: string;
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;

/** Creates one device: real SQLite, AES-GCM and TCP, and a fake of each other capability. */
export function createTestDependencies({ apiBaseUrl, databasePath }: TestDependencyOptions = {}) {
  const clock = new FakeClock();
  const appState = new FakeAppState();
  // One connection per device, so an in-memory database survives a restart of the app.
  const sqlDriver = openNodeSqlDriver(databasePath);
  return {
    apiBaseUrl: apiBaseUrl ?? null,
    appPresence: createAppPresence(appState, clock),
    appState,
    authentication: new FakeAuthentication(appState),
    billing: new FakeBilling(),
    clipboard: new FakeClipboard(),
    clock,
    cloudKeyStore: new FakeKeyStore(),
    cryptography: nodeCryptography,
    filePicker: new FakeFilePicker(),
    fileSharing: new FakeFileSharing(),
    fileStore: new FakeFileStore(),
    keyStore: new FakeKeyStore(),
    linkOpener: new FakeLinkOpener(),
    localization: { locale: 'en-US', currency: 'USD' },
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
    openSqlDriver: async () => sqlDriver,
    preferences: new FakeStorage(),
    screenGuard: new FakeScreenGuard(),
    secureStorage: new FakeStorage(),
    tcpListener: nodeTcpListener,
  } satisfies AppDependencies;
}
