import type { i18n as I18n } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';

import type { PlaybackStore } from '@/features/playback';
import { findSongPosition } from '@/features/setlists';
import type { DeviceStatusStore } from '@/shared/device/deviceStatus';
import type { LibraryStore } from '@/shared/library/libraryStore';
import { createTaskQueue } from '@/shared/storage/taskQueue';

import { createMediaControls } from './createMediaControls';
import { describeNowPlaying } from './describeNowPlaying';
import type { NowPlaying } from './mediaControls';

/** Android discards notification updates above five a second, which a dial drag would exceed. */
const EDIT_THROTTLE_MS = 250;

interface LockScreenServices {
  playback: PlaybackStore;
  library: LibraryStore;
  deviceStatus: DeviceStatusStore;
  i18n: I18n;
  reportError: (error: unknown) => void;
}

/** Shows playback in the system's media controls, from the first Start until they are dismissed. */
export function connectLockScreen(services: LockScreenServices): void {
  const { playback, library, deviceStatus, i18n, reportError } = services;
  const enqueueTask = createTaskQueue();
  let isVisible = false;
  let displayedNowPlaying: NowPlaying | null = null;
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  const controls = createMediaControls({
    onPlay: () => void playback.startPlayback(),
    onStop: () => playback.stopPlayback(),
    onPrevious: () => loadAdjacentSong('previous'),
    onNext: () => loadAdjacentSong('next'),
    onDismiss() {
      playback.stopPlayback();
      isVisible = false;
      enqueueRefresh();
    },
  });

  function getSongPosition(): ReturnType<typeof findSongPosition> {
    return findSongPosition(library.getState(), playback.getState().activePreset);
  }

  function loadAdjacentSong(direction: 'previous' | 'next'): void {
    const preset = getSongPosition()?.[direction];
    if (preset !== undefined) playback.loadPreset(preset);
  }

  async function refreshControls(): Promise<void> {
    const nowPlaying = isVisible
      ? describeNowPlaying(playback.getState(), getSongPosition(), i18n.t)
      : null;
    if (shallow(nowPlaying, displayedNowPlaying)) return;
    await (nowPlaying === null ? controls.hideControls() : controls.showControls(nowPlaying));
    displayedNowPlaying = nowPlaying;
  }

  function enqueueRefresh(): void {
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
    enqueueTask(refreshControls).catch(reportError);
  }

  function throttleRefresh(): void {
    if (!isVisible) return;
    // Android runs no JavaScript timer in the background.
    if (!deviceStatus.getState().isForeground) enqueueRefresh();
    else throttleTimer ??= setTimeout(enqueueRefresh, EDIT_THROTTLE_MS);
  }

  playback.subscribe(({ status }, previous) => {
    if (status !== 'stopped') isVisible = true;
    if (status === previous.status) throttleRefresh();
    else enqueueRefresh();
  });
  library.subscribe(throttleRefresh);
  deviceStatus.subscribe(enqueueRefresh);
  i18n.on('languageChanged', enqueueRefresh);
}
