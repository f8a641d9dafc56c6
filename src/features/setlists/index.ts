export { findSongPosition } from './songPosition';
export { useSongPosition } from './useSongPosition';
