import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_STAND_IN_STATE, type StandInStore } from './standInState';
import { durableStorage } from '../durableStorage';

export const standInStore: StandInStore = createStore(
  persist(() => DEFAULT_STAND_IN_STATE, {
    name: 'barline-stand-ins',
    storage: createJSONStorage(() => durableStorage),
  }),
);
