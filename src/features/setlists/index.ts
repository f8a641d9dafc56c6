export { PresetEditorScreen } from './editor/PresetEditorScreen';
export { SavePresetButton } from './SavePresetButton';
export { SetlistDetailScreen } from './SetlistDetailScreen';
export { SetlistsScreen } from './SetlistsScreen';
export { findSongPosition } from './songPosition';
export { SongStrip } from './SongStrip';
export { useSongPosition } from './useSongPosition';
