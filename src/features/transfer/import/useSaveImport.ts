import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useDiscardGuard } from '@/components/overlays/useDiscardGuard';
import { usePlayback } from '@/features/playback';
import { useLibrary, type PresetDraft, type RecordDraft } from '@/shared/library/libraryStore';
import { useNotices } from '@/shared/notices/noticeStore';
import type { Setlist } from '@/shared/records/records';

import type { PreviewRow } from './previewRows';
import { showImportedNotice } from './showImportedNotice';
import { useBulkSave } from '../useBulkSave';

interface SaveImport {
  progress: number | null;
  /** Asks before the user leaves an unsaved import. Render it in the screen. */
  discardDialog: ReactNode;
  /** Saves `rows`, then opens their setlist. */
  saveRows: (rows: readonly PreviewRow[], newSetlistName: string) => Promise<void>;
}

/** Every id derives from `importId`, so a double tap or a retry after a failure adds no duplicates. */
export function useSaveImport(existingSetlist: Setlist | undefined, importId: string): SaveImport {
  const navigation = useNavigation();
  const library = useLibrary();
  const playback = usePlayback();
  const notices = useNotices();
  const { progress, savePlan } = useBulkSave();
  const { discardDialog, allowLeaving } = useDiscardGuard(progress === null);
  const setlistId = existingSetlist?.id ?? importId;

  async function saveRows(rows: readonly PreviewRow[], newSetlistName: string): Promise<void> {
    const setlistDrafts: RecordDraft[] = existingSetlist
      ? []
      : [{ kind: 'setlist', id: setlistId, name: newSetlistName }];
    const presetDrafts = rows.map(({ song, hasKit, index }): PresetDraft => ({
      ...song,
      kitId: hasKit ? song.kitId : playback.getState().click.kitId,
      kind: 'preset',
      id: `${importId}-${index}`,
      setlistId,
    }));
    const [firstDraft] = presetDrafts;
    const savedPlan = await savePlan(() => ({ drafts: [...setlistDrafts, ...presetDrafts] }));
    if (!savedPlan || !firstDraft) return;

    showImportedNotice({ library, notices, playback }, firstDraft, rows.length);
    allowLeaving();
    // `popTo` replaces this screen when the setlist's screen is not in the stack.
    if (navigation.isFocused())
      navigation.dispatch(StackActions.popTo('SetlistDetail', { setlistId }));
  }

  return { progress, discardDialog, saveRows };
}
