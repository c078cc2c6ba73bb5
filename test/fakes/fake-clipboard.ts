import type { Clipboard } from '@/platform/clipboard/clipboard';

export class FakeClipboard implements Clipboard {
  text = '';
  lifetimeMs: number | null = null;

  async copyText(text: string): Promise<void> {
    this.text = text;
    this.lifetimeMs = null;
  }

  async copySecret(text: string, lifetimeMs: number): Promise<void> {
    this.text = text;
    this.lifetimeMs = lifetimeMs;
  }

  async readText(): Promise<string> {
    return this.text;
  }
}
