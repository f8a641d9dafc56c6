export { connectLockScreen } from './connectLockScreen';
export { createAudioSession } from './createAudioSession';
export { subscribeToSystemInterruptions } from './subscribeToSystemInterruptions';
