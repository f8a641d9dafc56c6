import type { KitSounds, SoundRef } from '@/shared/music/kits';

/** Supplies mono samples. Equal arguments return the same array, so callers may cache by identity. */
export interface SoundBank {
  /** A locked, deleted or unknown `kitId` resolves to the default kit. */
  resolveKit(kitId: string): KitSounds;
  getSamples(sound: SoundRef, sampleRate: number): Float32Array<ArrayBuffer>;
  getCountInSamples(sampleRate: number): Float32Array<ArrayBuffer>;
}

/** The operating system's side of playback: audio focus and the playback notification. */
export interface AudioSession {
  /**
   * Requests audio focus, and for `playback` shows the notification. Called before every Start
   * and preview. Rejects when the system refuses.
   */
  activateSession(purpose: 'playback' | 'preview'): Promise<void>;
  /** Gives up audio focus. Called after the output is suspended. */
  deactivateSession(): Promise<void>;
  /** Reports a call or a lost output device. Returns the unsubscribe function. */
  subscribeToInterruptions(listener: () => void): () => void;
}
