const DEFAULT_SLICE_LENGTH = 50;

/**
 * Processes `items` in slices and lets the event loop run between them, so that a large library
 * delays neither touches nor the click. Stops, and resolves to false, when `processSlice` does.
 */
export async function processInSlices<Item>(
  items: readonly Item[],
  processSlice: (slice: Item[]) => Promise<boolean | void> | void,
  sliceLength = DEFAULT_SLICE_LENGTH,
): Promise<boolean> {
  for (let start = 0; start < items.length; start += sliceLength) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    if ((await processSlice(items.slice(start, start + sliceLength))) === false) return false;
  }
  return true;
}
