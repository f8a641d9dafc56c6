import type { Onset, ProbeOptions } from './probeTypes';

declare const currentFrame: number;
declare const sampleRate: number;
declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: unknown): void;

/** Detects onsets on the audio thread, and replies to any message with all of them. */
class OnsetRecorder extends AudioWorkletProcessor {
  private readonly options: ProbeOptions;
  private readonly onsets: Onset[] = [];
  private captures: { onset: Onset; samples: number[] }[] = [];
  private frame = 0;

  constructor({ processorOptions }: { processorOptions: ProbeOptions }) {
    super();
    this.options = processorOptions;
    this.port.onmessage = ({ ports }) => ports[0]?.postMessage(this.onsets);
  }

  process(inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    // Chromium can leave currentFrame unchanged for a block, so frames are also counted here.
    this.frame = Math.max(this.frame, currentFrame);
    // An input with no active source has no channel. The output is a block of zeros.
    for (const sample of inputs[0]?.[0] ?? outputs[0]?.[0] ?? []) {
      if (Math.abs(sample) > this.options.threshold) this.recordLevel(Math.abs(sample));
      if (this.captures.length > 0) this.captureSample(sample);
      this.frame += 1;
    }
    return true;
  }

  private recordLevel(level: number): void {
    let onset = this.onsets.at(-1);
    if (!onset || this.frame - onset.endFrame > (this.options.gapMs / 1000) * sampleRate) {
      onset = { frame: this.frame, endFrame: this.frame, peak: 0 };
      this.onsets.push(onset);
      if (this.options.captureFrameCount > 0) this.captures.push({ onset, samples: [] });
    }
    onset.endFrame = this.frame;
    onset.peak = Math.max(onset.peak, level);
  }

  private captureSample(sample: number): void {
    for (const { onset, samples } of this.captures) {
      if (samples.push(sample) === this.options.captureFrameCount) onset.samples = samples;
    }
    this.captures = this.captures.filter(({ onset }) => !onset.samples);
  }
}

registerProcessor('onset-recorder', OnsetRecorder);
