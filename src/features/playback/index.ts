export type { AudioSession, SoundBank } from './playbackServices';
export { PlaybackContext, usePlayback, usePlaybackState } from './playbackStore';
export type {
  Audition,
  BeatEvent,
  PlaybackState,
  PlaybackStore,
  PreviewNote,
  TrainerRun,
} from './playbackStore';
