import type * as native from './subscribeToDismissKey';

export const subscribeToDismissKey: typeof native.subscribeToDismissKey = (onDismiss) => {
  function handleKeyUp(event: KeyboardEvent): void {
    if (event.key === 'Escape') onDismiss();
  }
  document.addEventListener('keyup', handleKeyUp);
  return () => document.removeEventListener('keyup', handleKeyUp);
};
