import { AudioContext } from 'react-native-audio-api';

import { startHeartbeat } from './heartbeat';
import type { AudioBackend } from '../playbackServices';

export const audioBackend: AudioBackend = {
  createContext: () => new AudioContext(),
  startHeartbeat,
};
