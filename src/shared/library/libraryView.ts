import { shallow } from 'zustand/vanilla/shallow';

import type { LibraryState } from './libraryStore';
import { compareOrder } from './ordering';
import type { StoredRecords } from './storedRecord';
import { compareStrings } from '../records/compareStrings';
import type { CustomKit, Preset, Setlist } from '../records/records';

export type LibraryView = Omit<LibraryState, 'isLoaded'>;

export const EMPTY_VIEW: LibraryView = {
  setlists: [],
  presetsBySetlistId: new Map(),
  customKits: [],
  liveCounts: { setlist: 0, preset: 0, kit: 0 },
};

/** Returns `previous` when it has the same items, so that selectors skip a render. */
function reuseList<Item>(previous: readonly Item[] | undefined, next: Item[]): readonly Item[] {
  const isUnchanged =
    previous?.length === next.length && next.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : next;
}

/**
 * Keeps presets reachable when their setlist is unreadable or has not been pulled yet. It takes
 * the first preset's name, and any real version of the setlist beats it.
 */
function createPlaceholderSetlist({ setlistId, name }: Preset): Setlist {
  const updatedAt = new Date(0).toISOString();
  return { kind: 'setlist', id: setlistId, name, order: 0, updatedAt, deleted: true };
}

function compareKits(first: CustomKit, second: CustomKit): number {
  return first.name.localeCompare(second.name) || compareStrings(first.id, second.id);
}

/** Derives what the screens show. A deleted setlist is visible while it has live presets. */
export function deriveView(records: StoredRecords, previous: LibraryView): LibraryView {
  const setlistsById = new Map<string, Setlist>();
  const unsortedPresets = new Map<string, Preset[]>();
  const kits: CustomKit[] = [];
  let presetCount = 0;

  for (const { record } of records.values()) {
    if (record.kind === 'setlist') setlistsById.set(record.id, record);
    if (record.kind === 'kit' && !record.deleted) kits.push(record);
    if (record.kind === 'preset' && !record.deleted) {
      const presets = unsortedPresets.get(record.setlistId) ?? [];
      presets.push(record);
      unsortedPresets.set(record.setlistId, presets);
      presetCount += 1;
    }
  }

  const presetsBySetlistId = new Map<string, readonly Preset[]>();
  for (const [id, presets] of unsortedPresets) {
    const [firstPreset] = presets.sort(compareOrder);
    presetsBySetlistId.set(id, reuseList(previous.presetsBySetlistId.get(id), presets));
    if (firstPreset && !setlistsById.has(id)) {
      setlistsById.set(id, createPlaceholderSetlist(firstPreset));
    }
  }

  const setlists = [...setlistsById.values()].filter(
    ({ id, deleted }) => !deleted || presetsBySetlistId.has(id),
  );
  const liveCounts = { setlist: setlists.length, preset: presetCount, kit: kits.length };
  return {
    setlists: reuseList(previous.setlists, setlists.sort(compareOrder)),
    presetsBySetlistId,
    customKits: reuseList(previous.customKits, kits.sort(compareKits)),
    liveCounts: shallow(previous.liveCounts, liveCounts) ? previous.liveCounts : liveCounts,
  };
}
