/** Crash and usage reporting. No method throws or blocks, and none records while disabled. */
export interface Diagnostics {
  enableReporting(installId: string): void;
  disableReporting(): void;
  /** `name` is a fixed identifier from the source, never user text. */
  recordUsage(category: 'screen' | 'feature', name: string): void;
  reportError(error: unknown): void;
}
