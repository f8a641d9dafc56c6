import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AppState } from 'react-native';

import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';

import { FakeAudioContext } from '../../../test/doubles/fakeAudioContext';
import { advanceTimers, renderApp } from '../../../test/native/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

/** Three render quanta at 48 kHz, so that the audio clock and the timers advance equally. */
const STEP_MS = 8;
const BAR_MS = 2000;
/** The engine emits a beat 8 ms early, and the two fake clocks differ by up to STEP_MS. */
const TOLERANCE_SEC = 0.016;

let pulses;

beforeEach(() => {
  pulses = [];
  jest.mocked(impactAsync).mockImplementation(async (style) => {
    pulses.push({ style, timeSec: FakeAudioContext.latest?.currentTime });
  });
});

async function advancePlayback(durationMs) {
  await act(async () => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      FakeAudioContext.latest.advanceTime(STEP_MS / 1000);
      await jest.advanceTimersByTimeAsync(STEP_MS);
    }
  });
}

/** Starts 4/4 at 120 BPM from the home screen, with medium haptics unless `settings` differ. */
async function startPlayback({ isPremium = true, settings = {}, click = {} } = {}) {
  await renderApp({
    isPremium,
    documents: {
      settings: { haptics: 'medium', ...settings },
      click: { ...DEFAULT_CLICK_SETTINGS, ...click },
    },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await advanceTimers(0);
}

function expectPulsesAfterClicks(expectedDelaySec) {
  const clicks = FakeAudioContext.latest.listPlayedSounds();
  expect(pulses).toHaveLength(4);
  pulses.forEach((pulse, index) => {
    const delaySec = pulse.timeSec - clicks[index].timeSec;
    expect(Math.abs(delaySec - expectedDelaySec)).toBeLessThan(TOLERANCE_SEC);
  });
}

it.each([
  ['light', ImpactFeedbackStyle.Light],
  ['medium', ImpactFeedbackStyle.Medium],
  ['heavy', ImpactFeedbackStyle.Heavy],
])('plays the %s style once for each beat, in time with its click', async (haptics, style) => {
  await startPlayback({ settings: { haptics } });
  await advancePlayback(BAR_MS);
  expect(pulses.map((pulse) => pulse.style)).toEqual([style, style, style, style]);
  expectPulsesAfterClicks(0);
});

it('delays each pulse by the latency offset', async () => {
  await startPlayback({ settings: { latencyOffsetMs: 200 } });
  await advancePlayback(BAR_MS);
  expectPulsesAfterClicks(0.2);
});

it.each([
  ['with a muted beat', 3, { click: { accents: ['accent', 'normal', 'mute', 'ghost'] } }],
  ['with subdivisions', 4, { click: { subdivision: 'sixteenth' } }],
  ['with the volume at zero', 4, { settings: { volumePercent: 0 } }],
  ['on the free tier', 0, { isPremium: false }],
])('%s, plays %i pulses in a bar', async (_description, expectedPulseCount, options) => {
  await startPlayback(options);
  await advancePlayback(BAR_MS);
  expect(pulses).toHaveLength(expectedPulseCount);
});

it('plays no pulse after Stop', async () => {
  await startPlayback();
  await advancePlayback(BAR_MS / 2);
  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
  await advancePlayback(BAR_MS / 2);
  expect(pulses).toHaveLength(2);
});

it('plays no pulse in the background', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  await startPlayback();
  await advancePlayback(BAR_MS / 2);
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('background')));
  await advancePlayback(BAR_MS / 2);
  expect(pulses).toHaveLength(2);
});

it('plays no pulse for the beats of a stall', async () => {
  await startPlayback();
  await advancePlayback(BAR_MS / 2);
  await act(async () => FakeAudioContext.latest.stallMainThread(2));
  await advancePlayback(BAR_MS / 2);
  expect(FakeAudioContext.latest.listPlayedSounds()).toHaveLength(8);
  expect(pulses).toHaveLength(4);
});

it('keeps playing on a device that cannot vibrate', async () => {
  jest.mocked(impactAsync).mockRejectedValue(new Error('impactAsync is not available'));
  await startPlayback();
  await advancePlayback(BAR_MS);
  expect(FakeAudioContext.latest.listPlayedSounds()).toHaveLength(4);
});

it('plays a sample pulse when a strength is chosen in Settings', async () => {
  await renderApp({ path: 'settings', isPremium: true });
  fireEvent.press(screen.getByRole('radio', { name: 'Heavy' }));
  await advanceTimers();
  expect(pulses.map((pulse) => pulse.style)).toEqual([ImpactFeedbackStyle.Heavy]);
});
