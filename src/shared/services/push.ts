export interface Push {
  /** Registers this install with the push vendor. Called once at launch. */
  registerDevice(): Promise<void>;
}
