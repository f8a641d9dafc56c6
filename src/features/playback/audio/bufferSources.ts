import type { AudioBuffer, AudioBufferSourceNode, AudioContext } from 'react-native-audio-api';

export function createSilentBuffer(context: AudioContext, durationSec: number): AudioBuffer {
  const { sampleRate } = context;
  return context.createBuffer(1, Math.round(durationSec * sampleRate), sampleRate);
}

export function connectSource(context: AudioContext, buffer: AudioBuffer): AudioBufferSourceNode {
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(context.destination);
  return source;
}
