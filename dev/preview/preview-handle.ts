import type { OperationContext } from '@/operations/operation-context';

import type { PreviewDependencies } from './preview-dependencies';

/** What the running preview offers to Playwright, as `window.preview`. */
export interface PreviewHandle {
  context: OperationContext;
  dependencies: PreviewDependencies;
  loadSampleData(): Promise<void>;
  navigate(path: string): void;
}

declare global {
  interface Window {
    preview: PreviewHandle;
    /** Separate from `preview`, which is missing while the database cannot be opened. */
    setPreviewFontScale(fontScale: number): void;
  }
}
