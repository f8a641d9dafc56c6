import type { AudioBuffer, AudioBufferSourceNode, AudioContext } from 'react-native-audio-api';

export const HEARTBEAT_INTERVAL_SEC = 0.1;

export function createHeartbeatBuffer(context: AudioContext): AudioBuffer {
  const { sampleRate } = context;
  return context.createBuffer(1, Math.round(HEARTBEAT_INTERVAL_SEC * sampleRate), sampleRate);
}

export function connectSource(context: AudioContext, buffer: AudioBuffer): AudioBufferSourceNode {
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(context.destination);
  return source;
}
