import type { ReadFault } from './read-fault';

/** What a Playwright test stores in localStorage before the preview starts. */
export interface PreviewSettings {
  apiBaseUrl: string;
  clockOffsetMs: number;
  isDevMenuHidden: boolean;
  /** Makes opening the database fail, to show the start-up error. */
  isDatabaseBroken: boolean;
  /** Holds every screen in its loading or its error state. */
  readFault?: ReadFault;
}

export const PREVIEW_SETTINGS_KEY = 'previewSettings';

export function readPreviewSettings(): PreviewSettings {
  return {
    apiBaseUrl: 'http://127.0.0.1:8080',
    clockOffsetMs: 0,
    isDevMenuHidden: false,
    isDatabaseBroken: false,
    ...JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}'),
  };
}
