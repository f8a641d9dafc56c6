import type * as native from './subscribeToKeys';

function isKeyForTarget({ target, key }: KeyboardEvent): boolean {
  if (!(target instanceof Element)) return false;
  if (target.matches('input, textarea')) return true;
  // In a sheet, arrows move sliders and scroll. Space still starts and stops.
  return key !== ' ' && target.closest('[role=dialog]') !== null;
}

export const subscribeToKeys: typeof native.subscribeToKeys = (handlers) => {
  function handleKeyDown(event: KeyboardEvent): void {
    const handler = handlers[event.key.toLowerCase()];
    if (!handler || event.ctrlKey || event.metaKey || event.altKey || isKeyForTarget(event)) return;
    event.preventDefault();
    event.stopPropagation();
    handler({ isShiftDown: event.shiftKey, isRepeat: event.repeat, timeMs: event.timeStamp });
  }

  // Capturing keeps Space from also pressing the button that was clicked last.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
};
