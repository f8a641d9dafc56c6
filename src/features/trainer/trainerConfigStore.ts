import { createStore } from 'zustand/vanilla';

import { DEFAULT_TRAINER_CONFIG, type TrainerConfig } from '@/shared/music/trainerConfig';
import { trainerConfigSchema } from '@/shared/records/clickSchemas';
import type { DocumentStorage } from '@/shared/storage/documentStorage';
import { loadState, persistState, type PersistedState } from '@/shared/storage/persistedState';
import { createStoreContext, type ReadonlyStore } from '@/shared/store/createStoreContext';

const PERSISTED_TRAINER_CONFIG: PersistedState<TrainerConfig> = {
  key: 'trainerConfig',
  schema: trainerConfigSchema,
  defaults: DEFAULT_TRAINER_CONFIG,
};

/** The last valid values of the Tempo Trainer screen's form. */
export interface TrainerConfigStore extends ReadonlyStore<TrainerConfig> {
  saveConfig: (config: TrainerConfig) => void;
}

export async function createTrainerConfigStore(
  storage: DocumentStorage,
): Promise<TrainerConfigStore> {
  const storedConfig = await loadState(storage, PERSISTED_TRAINER_CONFIG);
  const store = createStore<TrainerConfig>(() => storedConfig);
  persistState(storage, PERSISTED_TRAINER_CONFIG, store, (config) => config);
  return { ...store, saveConfig: (config) => store.setState(config) };
}

export const [TrainerConfigContext, useTrainerConfig, useTrainerConfigState] =
  createStoreContext<TrainerConfigStore>('TrainerConfig');
