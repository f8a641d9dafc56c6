import type { AudioContext } from 'react-native-audio-api';

import type { DeviceStatus } from '@/shared/device/deviceStatus';
import type { KitSounds, SoundRef } from '@/shared/music/kits';
import type { ShowNotice } from '@/shared/notices/noticeStore';
import type { Settings } from '@/shared/settings/settings';
import type { DocumentStorage } from '@/shared/storage/documentStorage';
import type { ReadonlyStore } from '@/shared/store/createStoreContext';

/** Supplies mono samples. Equal arguments return the same array, so callers may cache by identity. */
export interface SoundBank {
  /** A locked, deleted or unknown `kitId` resolves to the default kit. */
  resolveKit(kitId: string): KitSounds;
  getSamples(sound: SoundRef, sampleRate: number): Float32Array<ArrayBuffer>;
  getCountInSamples(sampleRate: number): Float32Array<ArrayBuffer>;
}

/** The operating system's side of playback: audio focus and interruptions. */
export interface AudioSession {
  /** Requests audio focus before a Start or a preview. Rejects when the system refuses. */
  activateSession(): Promise<void>;
  /** Gives up audio focus. Called after the output is suspended. */
  deactivateSession(): Promise<void>;
  /** Reports a call or a lost output device. Returns the unsubscribe function. */
  subscribeToInterruptions(listener: () => void): () => void;
}

export interface HeartbeatListeners {
  /** Called at each interval by the audio engine, also while JavaScript timers are frozen. */
  onTick: () => void;
  /** Called when a browser suspends the context. Phones report that through `AudioSession`. */
  onSuspend: () => void;
}

/** Returns the function that stops the heartbeat. */
export type StartHeartbeat = (
  context: AudioContext,
  intervalSec: number,
  listeners: HeartbeatListeners,
) => () => void;

export interface AudioBackend {
  /** Called once, for the first sound, so that launching the app leaves other audio playing. */
  createContext: () => AudioContext;
  startHeartbeat: StartHeartbeat;
}

export interface PlaybackServices {
  storage: DocumentStorage;
  settings: ReadonlyStore<Pick<Settings, 'volumePercent' | 'latencyOffsetMs'>>;
  deviceStatus: ReadonlyStore<Pick<DeviceStatus, 'isForeground'>>;
  premium: ReadonlyStore<{ isPremium: boolean }>;
  soundBank: SoundBank;
  audioSession: AudioSession;
  audioBackend: AudioBackend;
  showNotice: ShowNotice;
  reportError: (error: unknown) => void;
}
