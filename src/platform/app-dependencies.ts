import type { AppPresence } from './app-state/app-presence';
import type { AppState } from './app-state/app-state';
import type { DeviceAuthentication } from './authentication/authentication';
import type { Billing } from './billing/billing';
import type { Clipboard } from './clipboard/clipboard';
import type { Clock } from './clock/clock';
import type { Cryptography } from './cryptography/cryptography';
import type { FilePicker } from './files/file-picker';
import type { FileSharing } from './files/file-sharing';
import type { FileStore } from './files/file-store';
import type { KeyStore } from './key-store/key-store';
import type { LocalKeyStore } from './key-store/local-key-store';
import type { LinkOpener } from './links/link-opener';
import type { Localization } from './localization/localization';
import type { Network } from './network/network';
import type { Notifications } from './notifications/notifications';
import type { ScreenGuard } from './screen/screen-guard';
import type { SqlDriver } from './sql/sql-driver';
import type { Preferences, SecureStorage } from './storage/key-value-storage';
import type { TcpListener } from './tcp/tcp-listener';

/** Every device capability that the app uses. An entry point or a test supplies them. */
export interface AppDependencies {
  /** The sync server's address, or null in a build that has none. */
  apiBaseUrl: string | null;
  appPresence: AppPresence;
  appState: AppState;
  authentication: DeviceAuthentication;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  /** iCloud Keychain on iOS, Block Store on Android. */
  cloudKeyStore: KeyStore;
  cryptography: Cryptography;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileStore: FileStore;
  keyStore: LocalKeyStore;
  linkOpener: LinkOpener;
  localization: Localization;
  network: Network;
  notifications: Notifications;
  openSqlDriver: () => Promise<SqlDriver>;
  preferences: Preferences;
  screenGuard: ScreenGuard;
  secureStorage: SecureStorage;
  tcpListener: TcpListener;
}
