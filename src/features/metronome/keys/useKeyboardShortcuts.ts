import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePlayback, type PlaybackStore } from '@/features/playback';
import { findSongPosition } from '@/features/setlists';
import { useLibrary, type LibraryStore } from '@/shared/library/libraryStore';
import { createTapTempo } from '@/shared/music/tapTempo';

import { subscribeToKeys, type KeyHandlers, type KeyPress } from './subscribeToKeys';

const SHIFT_STEP_BPM = 10;

function createKeyHandlers(playback: PlaybackStore, library: LibraryStore): KeyHandlers {
  const registerTap = createTapTempo();

  function stepTempo(direction: 1 | -1, { isShiftDown }: KeyPress): void {
    const stepBpm = direction * (isShiftDown ? SHIFT_STEP_BPM : 1);
    playback.updateClick({ bpm: playback.getState().click.bpm + stepBpm });
  }

  function loadSong(neighbor: 'previous' | 'next', { isRepeat }: KeyPress): void {
    const preset = findSongPosition(library.getState(), playback.getState().activePreset)?.[
      neighbor
    ];
    // A foot that rests on a page-turner pedal must not run through the setlist.
    if (preset && !isRepeat) playback.loadPreset(preset);
  }

  return {
    ' ': ({ isRepeat }) => {
      if (!isRepeat) playback.togglePlayback();
    },
    t: ({ isRepeat, timeMs }) => {
      const bpm = isRepeat ? null : registerTap(timeMs);
      if (bpm !== null) playback.updateClick({ bpm });
    },
    arrowup: (keyPress) => stepTempo(1, keyPress),
    arrowdown: (keyPress) => stepTempo(-1, keyPress),
    arrowleft: (keyPress) => loadSong('previous', keyPress),
    pageup: (keyPress) => loadSong('previous', keyPress),
    arrowright: (keyPress) => loadSong('next', keyPress),
    pagedown: (keyPress) => loadSong('next', keyPress),
  };
}

/** Controls playback from a keyboard or a page-turner pedal while the screen is focused. */
export function useKeyboardShortcuts(): void {
  const playback = usePlayback();
  const library = useLibrary();
  useFocusEffect(
    useCallback(() => subscribeToKeys(createKeyHandlers(playback, library)), [playback, library]),
  );
}
