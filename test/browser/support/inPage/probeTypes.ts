export interface ProbeOptions {
  /** The absolute sample value above which the output counts as sound. */
  threshold: number;
  /** The silence that separates two onsets. */
  gapMs: number;
  /** How many samples to record from each onset. */
  captureFrameCount: number;
}

export interface Onset {
  /** The first frame above the threshold, on the audio clock. */
  frame: number;
  /** The last frame above the threshold. */
  endFrame: number;
  peak: number;
  /** The samples from `frame` on. Present once `captureFrameCount` of them have been rendered. */
  samples?: number[];
}

export interface Recording {
  sampleRate: number;
  onsets: Onset[];
}

declare global {
  interface Window {
    audioProbe: {
      /** The page's audio context, once it has been resumed. */
      context?: AudioContext;
      freezeTimers(): void;
      readRecording(): Promise<Recording>;
    };
  }
}
