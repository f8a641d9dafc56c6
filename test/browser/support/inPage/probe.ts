import type { Onset, ProbeOptions } from './probeTypes';

/** Defined by the bundler. */
declare const PROBE_OPTIONS: ProbeOptions;
declare const WORKLET_SOURCE: string;

const connectNode: (this: AudioNode, target: AudioNode, ...ports: number[]) => AudioNode =
  AudioNode.prototype.connect;
const resumeContext = AudioContext.prototype.resume;
let tap: { input: GainNode; recorder: Promise<AudioWorkletNode> } | undefined;
let areTimersFrozen = false;

async function createRecorder(input: GainNode): Promise<AudioWorkletNode> {
  const { context } = input;
  const module = new Blob([WORKLET_SOURCE], { type: 'text/javascript' });
  await context.audioWorklet.addModule(URL.createObjectURL(module));
  const options = { processorOptions: PROBE_OPTIONS };
  const recorder = new AudioWorkletNode(context, 'onset-recorder', options);
  connectNode.call(input, recorder);
  connectNode.call(recorder, context.destination);
  return recorder;
}

function getTap(context: AudioContext): NonNullable<typeof tap> {
  if (tap?.input.context !== context) {
    const input = new GainNode(context, { channelCount: 1, channelCountMode: 'explicit' });
    tap = { input, recorder: createRecorder(input) };
    window.audioProbe.context = context;
  }
  return tap;
}

Object.assign(AudioNode.prototype, {
  connect(this: AudioNode, target: AudioNode, ...ports: number[]) {
    if (target === this.context.destination && this.context instanceof AudioContext) {
      connectNode.call(this, getTap(this.context).input);
    }
    return connectNode.call(this, target, ...ports);
  },
});

// The page schedules nothing until resume() resolves, so the recorder hears its first sound.
AudioContext.prototype.resume = async function resumeWithRecorder() {
  await Promise.all([resumeContext.call(this), getTap(this).recorder]);
};

for (const name of ['setTimeout', 'setInterval', 'requestAnimationFrame'] as const) {
  const schedule: (callback: () => void, ...rest: never[]) => unknown = window[name].bind(window);
  Object.assign(window, {
    [name]: (callback: (...args: unknown[]) => void, ...rest: never[]) =>
      schedule(
        (...args) => {
          if (!areTimersFrozen) callback(...args);
        },
        ...rest,
      ),
  });
}

window.audioProbe = {
  freezeTimers() {
    areTimersFrozen = true;
  },
  async readRecording() {
    if (!tap) return { sampleRate: NaN, onsets: [] };
    const { port, context } = await tap.recorder;
    const onsets = await new Promise<Onset[]>((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }) => resolve(data);
      port.postMessage(null, [port2]);
    });
    return { sampleRate: context.sampleRate, onsets };
  },
};
