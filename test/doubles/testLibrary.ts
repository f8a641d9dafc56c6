import { createLibraryStore } from '@/shared/library/createLibraryStore';
import type { PresetDraft, RecordDraft } from '@/shared/library/libraryStore';
import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';
import { createDocumentStorage, type StorageFailure } from '@/shared/storage/documentStorage';

import { createMemoryBackend } from './memoryBackend';

let idCount = 0;

/** Opens the real library store on an in-memory backend, as a premium user by default. */
export async function openTestLibrary({
  backend = createMemoryBackend(),
  isPremium = (): boolean => true,
  getNowMs = (): number => Date.now(),
} = {}) {
  const failures: StorageFailure[] = [];
  const storage = createDocumentStorage(backend, (failure) => failures.push(failure));
  const createId = () => `id-${(idCount += 1)}`;
  const library = createLibraryStore({ storage, isPremium, createId, getNowMs });
  await library.loadResult;
  return { library, storage, backend, failures };
}

export function createSetlistDraft(id: string, name = id): RecordDraft {
  return { kind: 'setlist', id, name };
}

export function createPresetDraft(
  id: string,
  setlistId: string,
  fields: Partial<PresetDraft> = {},
): PresetDraft {
  return {
    kind: 'preset',
    id,
    setlistId,
    name: id,
    ...DEFAULT_CLICK_SETTINGS,
    trainer: null,
    ...fields,
  };
}

export function createKitDraft(id: string, name = id): RecordDraft {
  const sounds = {
    accent: { kitId: 'drum', role: 'accent' },
    normal: { kitId: 'wood', role: 'normal' },
    ghost: { kitId: 'soft', role: 'ghost' },
  } as const;
  return { kind: 'kit', id, name, builtIn: false, premium: true, sounds };
}
