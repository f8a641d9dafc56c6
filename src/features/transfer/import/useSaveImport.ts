import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useDiscardGuard } from '@/components/overlays/useDiscardGuard';
import { usePlayback } from '@/features/playback';
import { useLibrary, type PresetDraft, type RecordDraft } from '@/shared/library/libraryStore';
import { useNotices } from '@/shared/notices/noticeStore';
import type { Setlist } from '@/shared/records/records';

import type { PreviewRow } from './previewRows';
import { useBulkSave } from '../useBulkSave';

interface SaveImport {
  progress: number | null;
  /** Asks before the user leaves an unsaved import. Render it in the screen. */
  discardDialog: ReactNode;
  /** Saves `rows`, then opens their setlist. */
  saveRows: (rows: readonly PreviewRow[], newSetlistName: string) => Promise<void>;
}

export function useSaveImport(existingSetlist: Setlist | undefined): SaveImport {
  const navigation = useNavigation();
  const library = useLibrary();
  const playback = usePlayback();
  const { showNotice } = useNotices();
  const { progress, savePlan } = useBulkSave();
  const { discardDialog, allowLeaving } = useDiscardGuard(progress === null);
  // Every id derives from this one, so a double tap or a retry after a failure adds no duplicates.
  const [importId] = useState(library.createRecordId);
  const setlistId = existingSetlist?.id ?? importId;

  function playPreset(draft: PresetDraft): void {
    const preset = library.findRecord(draft);
    if (!preset) return;
    playback.loadPreset(preset);
    void playback.startPlayback();
  }

  async function saveRows(rows: readonly PreviewRow[], newSetlistName: string): Promise<void> {
    const setlistDrafts: RecordDraft[] = existingSetlist
      ? []
      : [{ kind: 'setlist', id: setlistId, name: newSetlistName }];
    const presetDrafts = rows.map(({ song, index }): PresetDraft => ({
      ...song,
      kind: 'preset',
      id: `${importId}-${index}`,
      setlistId,
    }));
    const [firstDraft] = presetDrafts;
    const savedPlan = await savePlan(() => ({ drafts: [...setlistDrafts, ...presetDrafts] }));
    if (!savedPlan || !firstDraft) return;

    showNotice({
      messageKey: 'transfer.preview.imported',
      values: { count: rows.length },
      action: { labelKey: 'transfer.preview.play', onPress: () => playPreset(firstDraft) },
    });
    allowLeaving();
    // `popTo` replaces this screen when the setlist's screen is not in the stack.
    if (navigation.isFocused())
      navigation.dispatch(StackActions.popTo('SetlistDetail', { setlistId }));
  }

  return { progress, discardDialog, saveRows };
}
