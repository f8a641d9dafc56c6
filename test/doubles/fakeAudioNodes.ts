/** What a source needs from the context that renders it. */
export interface SourceHost {
  readonly sampleRate: number;
  readonly currentFrame: number;
  addSource(source: FakeBufferSource): void;
  queueCommands(commandCount: number): void;
  reportViolation(message: string): void;
}

export class FakeAudioBuffer {
  readonly samples: Float32Array;
  readonly duration: number;
  readonly sampleRate: number;

  constructor(length: number, sampleRate: number) {
    this.samples = new Float32Array(length);
    this.duration = length / sampleRate;
    this.sampleRate = sampleRate;
  }

  /** Like the native method, copies from the start of the ArrayBuffer and ignores a view's bounds. */
  copyToChannel(source: Float32Array): void {
    this.samples.set(new Float32Array(source.buffer));
  }
}

export class FakeBufferSource {
  buffer: FakeAudioBuffer | null = null;
  loop = false;
  onLoopEnded: (() => void) | null = null;
  isConnected = false;
  /** The frame at which start() was called. */
  scheduledFrame = 0;
  startFrame = Infinity;
  stopFrame = Infinity;
  private readonly host: SourceHost;

  constructor(host: SourceHost) {
    this.host = host;
  }

  set onEnded(_listener: unknown) {
    this.host.reportViolation('onEnded is set, which crashes the native engine under churn');
  }

  get samples(): Float32Array {
    return this.buffer?.samples ?? new Float32Array(0);
  }

  /** A cancelled source is freed at its original start time. */
  get releaseFrame(): number {
    const endFrame = this.loop ? Infinity : this.startFrame + this.samples.length;
    return Math.max(this.startFrame, Math.min(endFrame, this.stopFrame));
  }

  connect(): void {
    this.isConnected = true;
  }

  disconnect(): void {
    this.host.reportViolation('disconnect() leaks a pending source; cancel it with stop(0)');
  }

  start(when = 0): void {
    const { sampleRate, currentFrame } = this.host;
    if (this.startFrame !== Infinity) throw new Error('Cannot call start more than once');
    if (!this.isConnected) this.host.reportViolation('start() on an unconnected source leaks it');
    if (this.buffer?.sampleRate !== sampleRate) {
      this.host.reportViolation(`buffer is not resampled; its sampleRate must be ${sampleRate}`);
    }
    const requestedFrame = Math.trunc(when * sampleRate);
    if (when > 0 && requestedFrame < currentFrame) {
      this.host.reportViolation(`start(${when}) is in the past, so the source plays late`);
    }
    this.scheduledFrame = currentFrame;
    this.startFrame = Math.max(requestedFrame, currentFrame);
    // Two commands for each of the two AudioParams, one for the buffer and one for start().
    this.host.queueCommands(6);
    this.host.addSource(this);
  }

  stop(when = 0): void {
    if (this.startFrame === Infinity)
      throw new Error('Cannot call stop without calling start first');
    if (when !== 0) this.host.reportViolation(`stop(${when}) can play one sample; use stop(0)`);
    this.stopFrame = Math.min(this.stopFrame, this.host.currentFrame);
    this.host.queueCommands(1);
  }
}
