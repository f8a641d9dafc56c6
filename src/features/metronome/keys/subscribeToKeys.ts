export interface KeyPress {
  isShiftDown: boolean;
  isRepeat: boolean;
  timeMs: number;
}

/** Keyed by `KeyboardEvent.key` in lower case. */
export type KeyHandlers = Partial<Record<string, (keyPress: KeyPress) => void>>;

/**
 * Calls the handler of each pressed key, and returns the unsubscribe function. React Native
 * delivers no hardware key events to an app, so only the browser version reports any.
 */
export function subscribeToKeys(_handlers: KeyHandlers): () => void {
  return () => {};
}
