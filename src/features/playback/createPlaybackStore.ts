import { createStore } from 'zustand/vanilla';

import {
  areClickSettingsEqual,
  pickClickSettings,
  type ClickSettings,
} from '@/shared/music/clickSettings';
import { changeTimeSignature } from '@/shared/music/meter';
import { clampBpm } from '@/shared/music/tempo';
import type { TrainerConfig } from '@/shared/music/trainerConfig';
import type { Preset } from '@/shared/records/records';
import { loadState, persistState } from '@/shared/storage/persistedState';

import { PERSISTED_CLICK, PERSISTED_PRACTICE } from './persistedPlayback';
import type { EngineState } from './playbackProgress';
import type { PlaybackServices } from './playbackServices';
import type { BeatEvent, PlaybackStore } from './playbackStore';
import { createTransport } from './transport';

export async function createPlaybackStore(services: PlaybackServices): Promise<PlaybackStore> {
  const { storage, settings, premium, showNotice, reportError } = services;
  const [storedClick, storedPractice] = await Promise.all([
    loadState(storage, PERSISTED_CLICK),
    loadState(storage, PERSISTED_PRACTICE),
  ]);
  const store = createStore<EngineState>(() => ({
    status: 'stopped',
    click: storedClick,
    outgoingClick: null,
    activePreset: null,
    trainer: null,
    practice: storedPractice,
    audition: null,
    barNumber: 0,
    elapsedSec: 0,
    sectionId: 0,
  }));
  persistState(storage, PERSISTED_CLICK, store, (state) => state.click);
  persistState(storage, PERSISTED_PRACTICE, store, (state) => state.practice);

  const beatListeners = new Set<(beat: BeatEvent) => void>();
  const transport = createTransport(services, store, emitBeat);
  const { startTransport, stopTransport, applyEdit } = transport;

  function emitBeat(beat: BeatEvent): void {
    for (const listener of beatListeners) {
      try {
        listener(beat);
      } catch (error) {
        reportError(error);
      }
    }
  }

  function updateClick(changes: Partial<ClickSettings>): void {
    const { click: current, trainer } = store.getState();
    const click = pickClickSettings({
      ...changeTimeSignature(current, { ...current, ...changes }),
      ...changes,
      bpm: clampBpm(changes.bpm ?? current.bpm),
    });
    if (areClickSettingsEqual(click, current)) return;

    const disarmsTrainer = trainer !== null && click.bpm !== current.bpm;
    applyEdit({ click, trainer: disarmsTrainer ? null : trainer });
    if (disarmsTrainer) showNotice({ messageKey: 'playback.trainerDisarmed' });
  }

  /** Returns the changes that start `click`, with an optional ramp, on the next bar line. */
  function createSection(click: ClickSettings, config: TrainerConfig | null): Partial<EngineState> {
    return {
      sectionId: store.getState().sectionId + 1,
      click: config ? { ...click, bpm: config.startBpm } : click,
      trainer: config ? { config, elapsedSec: 0, completedBarCount: 0 } : null,
    };
  }

  function loadPreset(preset: Preset): void {
    const { trainer, activePreset } = store.getState();
    const config = premium.getState().isPremium ? preset.trainer : null;
    applyEdit({ ...createSection(pickClickSettings(preset), config), activePreset: preset });
    // A song's own trainer is expected to end with that song.
    if (trainer && !config && !activePreset?.trainer) {
      showNotice({ messageKey: 'playback.trainerEndedBySong' });
    }
  }

  function disarmTrainer(): void {
    const { click, activePreset } = store.getState();
    const bpm = activePreset?.trainer ? activePreset.bpm : click.bpm;
    applyEdit({ trainer: null, click: { ...click, bpm } });
  }

  settings.subscribe((current, previous) => {
    if (current.volumePercent !== previous.volumePercent) applyEdit();
  });
  // The tier also determines whether the kit is locked, so either change plans again.
  premium.subscribe(({ isPremium }, previous) => {
    if (isPremium !== previous.isPremium) applyEdit(isPremium ? undefined : { trainer: null });
  });

  return {
    ...store,
    async startPlayback() {
      const { status, audition } = store.getState();
      if (status === 'stopped' || audition) await startTransport(null);
    },
    stopPlayback: stopTransport,
    togglePlayback() {
      if (store.getState().status === 'stopped') void startTransport(null);
      else stopTransport();
    },
    updateClick,
    updatePractice(changes) {
      applyEdit({ practice: { ...store.getState().practice, ...changes } });
    },
    loadPreset,
    setActivePreset: (activePreset) => store.setState({ activePreset }),
    armTrainer(config) {
      if (premium.getState().isPremium) applyEdit(createSection(store.getState().click, config));
    },
    disarmTrainer,
    playAudition(audition) {
      if (store.getState().audition) applyEdit({ audition });
      else void startTransport(audition);
    },
    stopAudition() {
      if (store.getState().audition) stopTransport();
    },
    playPreview: transport.playPreview,
    reloadKit: () => applyEdit(),
    subscribeToBeats(listener) {
      beatListeners.add(listener);
      return () => void beatListeners.delete(listener);
    },
  };
}
