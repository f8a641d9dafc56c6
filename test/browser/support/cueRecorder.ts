import type { JSHandle, Page } from '@playwright/test';

export interface CueRecording {
  pulses: { audioTimeSec: number; pattern: VibratePattern }[];
  flashes: { audioTimeSec: number; frameColor: string }[];
}

/**
 * Records each `navigator.vibrate` call, and the first animation frame of each flash. The page
 * needs the audio probe, and a flash colour must be set.
 */
export function startCueRecording(page: Page): Promise<JSHandle<CueRecording>> {
  return page.evaluateHandle(() => {
    const recording: CueRecording = { pulses: [], flashes: [] };
    const getAudioTimeSec = (): number => window.audioProbe.context?.currentTime ?? 0;

    Object.assign(navigator, {
      vibrate: (pattern: VibratePattern) =>
        recording.pulses.push({ audioTimeSec: getAudioTimeSec(), pattern }),
    });

    // The overlay is hidden from assistive technology, so it is found by its frame.
    const overlayStyle = [...document.querySelectorAll('div[aria-hidden]')]
      .map((element) => getComputedStyle(element))
      .find((style) => style.borderTopWidth === '12px');
    if (!overlayStyle) throw new Error('The page has no flash overlay');

    let wasVisible = false;
    const sampleFrame = (): void => {
      const isVisible = Number(overlayStyle.opacity) > 0;
      if (isVisible && !wasVisible) {
        const frameColor = overlayStyle.borderTopColor;
        recording.flashes.push({ audioTimeSec: getAudioTimeSec(), frameColor });
      }
      wasVisible = isVisible;
      requestAnimationFrame(sampleFrame);
    };
    sampleFrame();
    return recording;
  });
}
