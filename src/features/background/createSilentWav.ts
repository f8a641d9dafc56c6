const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const CHANNEL_COUNT = 1;
const PCM_FORMAT_TAG = 1;
const FORMAT_CHUNK_BYTES = 16;

/** Creates a mono 16-bit WAV file of silence. */
export function createSilentWav(durationSec: number): Blob {
  const samples = new Int16Array(durationSec * SAMPLE_RATE);
  const body = new Blob([
    'WAVEfmt ',
    Uint32Array.of(FORMAT_CHUNK_BYTES),
    Uint16Array.of(PCM_FORMAT_TAG, CHANNEL_COUNT),
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * BYTES_PER_SAMPLE),
    Uint16Array.of(BYTES_PER_SAMPLE, BYTES_PER_SAMPLE * 8),
    'data',
    Uint32Array.of(samples.byteLength),
    samples,
  ]);
  return new Blob(['RIFF', Uint32Array.of(body.size), body], { type: 'audio/wav' });
}
