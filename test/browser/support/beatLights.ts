import type { JSHandle, Page } from '@playwright/test';

export interface LitBeat {
  beatNumber: number;
  /** The audio clock when the browser laid out the first frame that shows the light. */
  timeSec: number;
}

/** Records each time that an accent chip lights. Requires the audio probe. */
export async function recordBeatLights(page: Page): Promise<JSHandle<LitBeat[]>> {
  const litBeats = await page.evaluateHandle((): LitBeat[] => []);
  const lights = page.getByRole('button', { name: /^Beat \d/ }).locator('> [aria-hidden]');
  await lights.first().waitFor({ state: 'attached' });
  await lights.evaluateAll((elements, records) => {
    elements.forEach((element, index) => {
      let wasLit = false;
      // A ResizeObserver reports a newly observed element in the next frame, after layout.
      const frameObserver = new ResizeObserver(() => {
        frameObserver.disconnect();
        const timeSec = window.audioProbe.context?.currentTime ?? NaN;
        records.push({ beatNumber: index + 1, timeSec });
      });
      new MutationObserver(() => {
        const isLit = Number(element.style.opacity) > 0;
        if (isLit && !wasLit) frameObserver.observe(element);
        wasLit = isLit;
      }).observe(element, { attributeFilter: ['style'] });
    });
  }, litBeats);
  return litBeats;
}
