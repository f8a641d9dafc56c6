import type { PlaybackStore } from '@/features/playback';
import type { LibraryStore } from '@/shared/library/libraryStore';
import type { NoticeStore } from '@/shared/notices/noticeStore';
import type { RecordRef } from '@/shared/records/records';

interface Stores {
  library: LibraryStore;
  notices: NoticeStore;
  playback: PlaybackStore;
}

/** Offers to play `firstSong` until the user loads a song. The notice outlives the Import screen. */
export function showImportedNotice(
  { library, notices, playback }: Stores,
  firstSong: RecordRef<'preset'>,
  songCount: number,
): void {
  function playFirstSong(): void {
    const preset = library.findRecord(firstSong);
    if (!preset) return;
    playback.loadPreset(preset);
    void playback.startPlayback();
  }

  notices.showNotice({
    messageKey: 'transfer.preview.imported',
    values: { count: songCount },
    action: { labelKey: 'transfer.preview.play', onPress: playFirstSong },
  });
  const unsubscribeFromPlayback = playback.subscribe((state, previous) => {
    if (state.activePreset?.id !== previous.activePreset?.id) notices.dismissNotice();
  });
  // The next change either dismisses this notice or replaces it.
  const unsubscribeFromNotices = notices.subscribe(() => {
    unsubscribeFromPlayback();
    unsubscribeFromNotices();
  });
}
