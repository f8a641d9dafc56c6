import { useGuardedWrite } from '@/features/premium';
import { useLibrary } from '@/shared/library/libraryStore';
import { useNotices } from '@/shared/notices/noticeStore';

/** Returns a function that deletes a song and offers Undo. It resolves to false if the write failed. */
export function useDeleteSong(): (presetId: string) => Promise<boolean> {
  const library = useLibrary();
  const runGuardedWrite = useGuardedWrite();
  const { showNotice } = useNotices();

  return async (presetId) => {
    const preset = library.findRecord({ kind: 'preset', id: presetId });
    if (!preset) return true;

    const { status } = await library.deleteRecord(preset);
    if (status !== 'saved') return false;

    showNotice({
      messageKey: 'songs.deleted',
      values: { name: preset.name },
      action: {
        labelKey: 'songs.undo',
        onPress: () => void runGuardedWrite(() => library.saveRecords([preset])),
      },
    });
    return true;
  };
}
