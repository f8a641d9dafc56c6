import type { LibraryStore, WriteResult } from '@/shared/library/libraryStore';
import { MAX_NAME_LENGTH } from '@/shared/records/fieldSchemas';
import type { Preset } from '@/shared/records/records';

const COPY_NUMBER_SUFFIX = / \(\d{1,2}\)$/;

/** Returns the first of "Name (2)", "Name (3)"... that is not in `usedNames` and fits the limit. */
function createCopyName(name: string, usedNames: ReadonlySet<string>): string {
  const codePoints = Array.from(name.replace(COPY_NUMBER_SUFFIX, ''));
  for (let copyNumber = 2; ; copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    const copyName = codePoints.slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
    if (!usedNames.has(copyName)) return copyName;
  }
}

/** Saves a numbered copy of `preset` directly after it. */
export async function duplicatePreset(library: LibraryStore, preset: Preset): Promise<WriteResult> {
  const siblings = library.getState().presetsBySetlistId.get(preset.setlistId) ?? [];
  const name = createCopyName(preset.name, new Set(siblings.map((sibling) => sibling.name)));
  const copy = { ...preset, id: library.createRecordId(), name };

  const result = await library.saveRecords([copy]);
  if (result.status !== 'saved') return result;
  return library.moveRecord(copy, siblings.findIndex(({ id }) => id === preset.id) + 1);
}

/** Appends a copy of `preset` to the setlist `setlistId`. */
export function copyPresetToSetlist(
  library: LibraryStore,
  preset: Preset,
  setlistId: string,
): Promise<WriteResult> {
  return library.saveRecords([
    { ...preset, id: library.createRecordId(), setlistId, order: undefined },
  ]);
}
