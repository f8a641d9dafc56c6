import type * as native from './subscribeToDismissKey';

let listeners: (() => void)[] = [];

function handleKeyUp(event: KeyboardEvent): void {
  if (event.key === 'Escape') listeners.at(-1)?.();
}

/** As with Android's back button, Escape reaches only the newest listener. */
export const subscribeToDismissKey: typeof native.subscribeToDismissKey = (onDismiss) => {
  listeners.push(onDismiss);
  document.addEventListener('keyup', handleKeyUp);
  return () => {
    listeners = listeners.filter((listener) => listener !== onDismiss);
    if (listeners.length === 0) document.removeEventListener('keyup', handleKeyUp);
  };
};
