import type { Context } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import { createRequiredContext } from './createRequiredContext';

/** A zustand store without `setState`: only a store's own actions change its state. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

type SelectorHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

/** Creates a store's context, a hook for its actions, and a hook that selects from its state. */
export function createStoreContext<Store extends ReadonlyStore<unknown>>(
  name: string,
): [Context<Store | null>, () => Store, SelectorHook<ExtractState<Store>>] {
  const [context, useProvidedStore] = createRequiredContext<Store>(name);
  const useSelection: SelectorHook<ExtractState<Store>> = (selector) =>
    useStore(useProvidedStore(), selector);
  return [context, useProvidedStore, useSelection];
}
