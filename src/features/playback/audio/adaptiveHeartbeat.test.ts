import { expect, test, vi } from 'vitest';

import { startAdaptiveHeartbeat } from './adaptiveHeartbeat';
import { startHeartbeat } from './heartbeat';
import { FakeAudioContext } from '../../../../test/doubles/fakeAudioContext';

async function startTestHeartbeat() {
  const context = new FakeAudioContext();
  await context.resume();
  const onTick = vi.fn();
  const heartbeat = startAdaptiveHeartbeat(context, startHeartbeat, { onTick });

  function countTicks(durationSec) {
    onTick.mockClear();
    context.advanceTime(durationSec);
    return onTick.mock.calls.length;
  }
  return { context, heartbeat, countTicks };
}

test('ticks ten times a second after Start', async () => {
  const { countTicks } = await startTestHeartbeat();
  expect(countTicks(1.05)).toBe(10);
});

test('ticks four times a second once a horizon has passed without an edit', async () => {
  const { context, countTicks } = await startTestHeartbeat();
  context.advanceTime(5);
  expect(countTicks(10)).toBe(40);
});

test('an edit returns to ten ticks a second', async () => {
  const { context, heartbeat, countTicks } = await startTestHeartbeat();
  context.advanceTime(5);
  heartbeat.shortenInterval();
  expect(countTicks(1.05)).toBe(10);
});

test('does not tick again after it is stopped', async () => {
  const { context, heartbeat, countTicks } = await startTestHeartbeat();
  context.advanceTime(5);
  heartbeat.stopHeartbeat();
  heartbeat.shortenInterval();
  expect(countTicks(1)).toBe(0);
});
