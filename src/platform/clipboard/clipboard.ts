export interface Clipboard {
  copyText(text: string): Promise<void>;
  /** Copies `text` and has the system clear it after `lifetimeMs`, also in the background. */
  copySecret(text: string, lifetimeMs: number): Promise<void>;
  readText(): Promise<string>;
}
