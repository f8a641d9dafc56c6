import type { AudioBufferSourceNode } from 'react-native-audio-api';

import { connectSource, createSilentBuffer } from './bufferSources';
import type { StartHeartbeat } from '../playbackServices';

/** A browser has no event for the end of a loop, so each silent source starts the next. */
export const startHeartbeat: StartHeartbeat = (context, intervalSec, { onTick, onSuspend }) => {
  // The library's types describe its native build. Its web build wraps the browser's context.
  const browserContext = context.context as unknown as BaseAudioContext;
  const buffer = createSilentBuffer(context, intervalSec);
  let source = startSource();

  function startSource(): AudioBufferSourceNode {
    const nextSource = connectSource(context, buffer);
    nextSource.onEnded = () => {
      source = startSource();
      onTick();
    };
    nextSource.start();
    return nextSource;
  }

  function handleStateChange(): void {
    if (context.state !== 'running') onSuspend();
  }

  browserContext.addEventListener('statechange', handleStateChange);
  return () => {
    browserContext.removeEventListener('statechange', handleStateChange);
    source.onEnded = null;
    source.stop(0);
  };
};
