import { FakeAudioBuffer, FakeBufferSource, type SourceHost } from './fakeAudioNodes';

const RENDER_QUANTUM_FRAMES = 128;
const MAX_QUEUED_COMMAND_COUNT = 1023;
const MAX_SOURCE_COUNT = 450;
/** A source due within this time may exceed MAX_SOURCE_COUNT. */
const UNCAPPED_HORIZON_SEC = 0.401;

export interface PlayedSound {
  frame: number;
  timeSec: number;
  /** How long before `timeSec` the source was scheduled. */
  leadSec: number;
  /** The buffer's samples, cut short if the source was stopped as it sounded. */
  samples: Float32Array;
}

/**
 * Stands in for the native AudioContext of react-native-audio-api. Its clock moves only in
 * `advanceTime` and `stallMainThread`, which throw after any call that misbehaves on a phone.
 */
export class FakeAudioContext implements SourceHost {
  /** The most recently constructed context, for tests in which the app constructs its own. */
  static latest: FakeAudioContext | undefined;

  readonly sampleRate: number;
  readonly destination = {};
  state: 'suspended' | 'running' = 'suspended';
  currentFrame = 0;
  createdSourceCount = 0;
  private liveSources: FakeBufferSource[] = [];
  private readonly finishedSources: FakeBufferSource[] = [];
  private readonly violations: string[] = [];
  private queuedCommandCount = 0;

  constructor({ sampleRate = 48_000 } = {}) {
    this.sampleRate = sampleRate;
    FakeAudioContext.latest = this;
  }

  get currentTime(): number {
    return this.currentFrame / this.sampleRate;
  }

  /** Counts the sources that the engine has not freed: pending, sounding and cancelled. */
  get liveSourceCount(): number {
    return this.liveSources.length;
  }

  async resume(): Promise<void> {
    this.state = 'running';
  }

  async suspend(): Promise<void> {
    this.state = 'suspended';
    this.queuedCommandCount = 0;
  }

  createBuffer(channelCount: number, length: number, sampleRate: number): FakeAudioBuffer {
    if (channelCount !== 1) this.reportViolation(`channelCount must be 1, got ${channelCount}`);
    return new FakeAudioBuffer(length, sampleRate);
  }

  createBufferSource(): FakeBufferSource {
    this.createdSourceCount += 1;
    return new FakeBufferSource(this);
  }

  /** Renders `durationSec`, rounded to whole quanta, and delivers each loop event on time. */
  advanceTime(durationSec: number): void {
    this.renderFor(durationSec, (source) => this.deliverLoopEvent(source));
    this.assertNoViolations();
  }

  /** Renders `durationSec` with JavaScript blocked: the loop events all arrive at the end. */
  stallMainThread(durationSec: number): void {
    const queuedEvents: FakeBufferSource[] = [];
    this.renderFor(durationSec, (source) => queuedEvents.push(source));
    queuedEvents.forEach((source) => this.deliverLoopEvent(source));
    this.assertNoViolations();
  }

  /** Lists every audible sound that has started, in time order. */
  listPlayedSounds(): PlayedSound[] {
    this.assertNoViolations();
    return [...this.finishedSources, ...this.liveSources]
      .filter(({ startFrame, stopFrame }) => startFrame < Math.min(stopFrame, this.currentFrame))
      .filter(({ samples }) => samples.some((sample) => sample !== 0))
      .map(({ startFrame, stopFrame, scheduledFrame, samples }) => ({
        frame: startFrame,
        timeSec: startFrame / this.sampleRate,
        leadSec: (startFrame - scheduledFrame) / this.sampleRate,
        samples: samples.subarray(0, stopFrame - startFrame),
      }))
      .sort((first, second) => first.frame - second.frame);
  }

  /** Mixes the output so far. Throws on a peak over 1, where a phone rescales the block. */
  renderSamples(): Float32Array {
    const output = new Float32Array(this.currentFrame);
    for (const { frame, samples } of this.listPlayedSounds()) {
      samples.subarray(0, output.length - frame).forEach((sample, index) => {
        output[frame + index] = (output[frame + index] ?? 0) + sample;
      });
    }
    const clippedFrame = output.findIndex((sample) => Math.abs(sample) > 1);
    if (clippedFrame >= 0) throw new Error(`The output exceeds 1 at frame ${clippedFrame}`);
    return output;
  }

  addSource(source: FakeBufferSource): void {
    if (this.state !== 'running') this.reportViolation('a source started on a suspended context');
    const leadSec = (source.startFrame - this.currentFrame) / this.sampleRate;
    if (this.liveSources.length >= MAX_SOURCE_COUNT && leadSec > UNCAPPED_HORIZON_SEC) {
      this.reportViolation(`more than ${MAX_SOURCE_COUNT} sources exceed the render budget`);
    }
    this.liveSources.push(source);
  }

  queueCommands(commandCount: number): void {
    this.queuedCommandCount += commandCount;
    if (this.queuedCommandCount > MAX_QUEUED_COMMAND_COUNT) {
      this.reportViolation(`commands beyond ${MAX_QUEUED_COMMAND_COUNT} in a quantum are dropped`);
    }
  }

  /** Records and does not throw, because the code under test catches errors. */
  reportViolation(message: string): void {
    this.violations.push(`At ${this.currentTime.toFixed(3)} s: ${message}`);
  }

  private assertNoViolations(): void {
    if (this.violations.length > 0) throw new Error(this.violations[0]);
  }

  private deliverLoopEvent(source: FakeBufferSource): void {
    try {
      source.onLoopEnded?.();
    } catch (error) {
      this.reportViolation(`onLoopEnded threw an error that a phone swallows: ${String(error)}`);
    }
  }

  private getNextLoopFrame({ startFrame, samples }: FakeBufferSource): number {
    const loopCount = Math.floor((this.currentFrame - startFrame) / samples.length);
    return startFrame + (loopCount + 1) * samples.length;
  }

  private renderFor(durationSec: number, onLoop: (source: FakeBufferSource) => void): void {
    const quantumCount = Math.round((durationSec * this.sampleRate) / RENDER_QUANTUM_FRAMES);
    const endFrame = this.currentFrame + quantumCount * RENDER_QUANTUM_FRAMES;
    while (this.state === 'running' && this.currentFrame < endFrame) {
      const loops = this.liveSources
        .filter((source) => source.loop && source.stopFrame === Infinity)
        .map((source) => ({ source, frame: this.getNextLoopFrame(source) }));
      const nextFrame = Math.min(endFrame, ...loops.map((loop) => loop.frame));
      this.currentFrame = Math.ceil(nextFrame / RENDER_QUANTUM_FRAMES) * RENDER_QUANTUM_FRAMES;
      this.queuedCommandCount = 0;
      this.releaseSources();
      for (const { source, frame } of loops) if (frame <= this.currentFrame) onLoop(source);
    }
  }

  private releaseSources(): void {
    const remainingSources = [];
    for (const source of this.liveSources) {
      if (source.releaseFrame > this.currentFrame) remainingSources.push(source);
      else if (source.startFrame < source.stopFrame) this.finishedSources.push(source);
    }
    this.liveSources = remainingSources;
  }
}
