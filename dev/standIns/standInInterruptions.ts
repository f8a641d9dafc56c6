import { subscribeToSystemInterruptions } from '@/features/background';

const listeners = new Set<() => void>();

export function simulateInterruption(): void {
  listeners.forEach((listener) => listener());
}

/** Reports the system's interruptions as well as simulated ones. */
export function subscribeToInterruptions(listener: () => void): () => void {
  const unsubscribeFromSystem = subscribeToSystemInterruptions(listener);
  listeners.add(listener);
  return () => {
    unsubscribeFromSystem();
    listeners.delete(listener);
  };
}
