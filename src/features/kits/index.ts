export { createSoundBank } from './createSoundBank';
export { KitEditorScreen } from './editor/KitEditorScreen';
export { KitPicker } from './KitPicker';
export { KitsScreen } from './KitsScreen';
