import { createStore } from 'zustand/vanilla';

import { PERSISTED_SETTINGS, type Settings } from './settings';
import type { DocumentStorage } from '../storage/documentStorage';
import { loadState, persistState } from '../storage/persistedState';
import { createStoreContext, type ReadonlyStore } from '../store/createStoreContext';

export interface SettingsStore extends ReadonlyStore<Settings> {
  updateSettings: (changes: Partial<Settings>) => void;
}

export async function createSettingsStore(storage: DocumentStorage): Promise<SettingsStore> {
  const storedSettings = await loadState(storage, PERSISTED_SETTINGS);
  const store = createStore<Settings>(() => storedSettings);
  persistState(storage, PERSISTED_SETTINGS, store, (settings) => settings);
  return { ...store, updateSettings: (changes) => store.setState(changes) };
}

export const [SettingsContext, useSettings, useSettingsState] =
  createStoreContext<SettingsStore>('Settings');
