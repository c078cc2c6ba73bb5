import type { LinkOpener } from '@/platform/links/link-opener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  systemSettingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }
}
