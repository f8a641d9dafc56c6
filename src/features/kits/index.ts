export { createSoundBank } from './createSoundBank';
