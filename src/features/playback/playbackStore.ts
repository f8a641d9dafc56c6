import type { BeatLevel, ClickSettings } from '@/shared/music/clickSettings';
import type { SoundRef } from '@/shared/music/kits';
import type { PracticeConfig } from '@/shared/music/practiceConfig';
import type { TrainerConfig } from '@/shared/music/trainerConfig';
import type { RampPosition } from '@/shared/music/trainerRamp';
import type { Preset } from '@/shared/records/records';
import { createStoreContext, type ReadonlyStore } from '@/shared/store/createStoreContext';

/** Emitted when the audio clock, delayed by the latency offset, reaches a beat. */
export interface BeatEvent {
  /** Counts beats since Start, from 0. */
  sequenceNumber: number;
  beatIndex: number;
  level: BeatLevel;
  /** The settings that this beat is played with, including the trainer's tempo. */
  click: ClickSettings;
  durationSec: number;
  /** How long after its due time the event is delivered. */
  delaySec: number;
  /** False for a muted or dropped beat, and in a silent bar whose cues are hidden. */
  triggersCues: boolean;
  /** False in a silent bar whose cues are hidden. */
  isVisible: boolean;
}

export interface TrainerRun extends RampPosition {
  config: TrainerConfig;
}

export interface PreviewNote {
  sound: SoundRef;
  offsetSec: number;
  gain: number;
}

export interface PlaybackState {
  status: 'stopped' | 'starting' | 'playing';
  /** The working settings. Persisted. While a trainer is armed, `bpm` follows the ramp. */
  click: ClickSettings;
  /** The settings still sounding while a change waits for the bar line, otherwise null. */
  outgoingClick: ClickSettings | null;
  /** The loaded song as it was when loaded. Later edits of the record do not change it. */
  activePreset: Preset | null;
  /** The armed, running or paused trainer. */
  trainer: TrainerRun | null;
  /** Persisted. */
  practice: PracticeConfig;
  /** Settings that play in place of the working click, without trainer or practice tools. */
  audition: ClickSettings | null;
  /** The current bar, from 1 at Start and at a new song or ramp. 0 during the count-in. */
  barNumber: number;
  /** Whole seconds played since bar 1. Like `barNumber`, it is kept after Stop. */
  elapsedSec: number;
}

export interface PlaybackStore extends ReadonlyStore<PlaybackState> {
  /** Never rejects: when audio cannot start, the user is notified and `status` is `stopped`. */
  startPlayback: () => Promise<void>;
  /** Also ends an audition and pauses the trainer. */
  stopPlayback: () => void;
  togglePlayback: () => void;
  /** Clamps `bpm`. A changed `bpm` disarms the trainer and notifies the user. */
  updateClick: (changes: Partial<ClickSettings>) => void;
  updatePractice: (changes: Partial<PracticeConfig>) => void;
  /** Takes effect at the next bar line, and arms the preset's trainer for a premium user. */
  loadPreset: (preset: Preset) => void;
  /** Replaces or clears `activePreset` without changing the click. */
  setActivePreset: (preset: Preset | null) => void;
  /** Arms the trainer at the start of its ramp. Does nothing on the free tier. */
  armTrainer: (config: TrainerConfig) => void;
  /** The click continues: at the song's tempo if it has a trainer, otherwise at the current one. */
  disarmTrainer: () => void;
  /** Starts an audition, or edits the running one. */
  playAudition: (audition: ClickSettings) => void;
  /** Stops a running audition. Does nothing while the working click plays. */
  stopAudition: () => void;
  /** Plays one-off sounds without disturbing a running click. */
  playPreview: (notes: readonly PreviewNote[]) => Promise<void>;
  /** Resolves `click.kitId` again, after the user has edited or deleted that kit. */
  reloadKit: () => void;
  /** Beats are emitted in the foreground only. Returns the unsubscribe function. */
  subscribeToBeats: (listener: (beat: BeatEvent) => void) => () => void;
}

export const [PlaybackContext, usePlayback, usePlaybackState] =
  createStoreContext<PlaybackStore>('Playback');
