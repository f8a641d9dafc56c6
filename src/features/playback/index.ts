export { audioBackend } from './audio/audioBackend';
export { createPlaybackStore } from './createPlaybackStore';
export type { AudioSession, SoundBank } from './playbackServices';
export { PlaybackContext, usePlayback, usePlaybackState } from './playbackStore';
export type { BeatEvent, PlaybackState, PlaybackStore, PreviewNote } from './playbackStore';
