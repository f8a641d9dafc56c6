import { act, render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/shared/i18n/createI18n';

import { TempoStepButton } from './TempoStepButton';

/** Holds + for `durationMs` at a constant 120 BPM, and returns the tempos that it reported. */
async function holdButton(durationMs) {
  jest.useFakeTimers();
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <TempoStepButton direction={1} bpm={120} onChange={onChange} />
    </I18nextProvider>,
  );
  const advanceTimers = (delayMs) => {
    for (let elapsedMs = 0; elapsedMs < Math.max(delayMs, 1); elapsedMs += 10)
      act(() => jest.advanceTimersByTime(10));
  };
  await userEvent
    .setup({ advanceTimers })
    .longPress(screen.getByRole('button'), { duration: durationMs });
  advanceTimers(500);
  return onChange.mock.calls.flat();
}

test('a press steps by 1', async () => {
  expect(await holdButton(200)).toEqual([121]);
});

test('a long press of under a second is one step of 0.1', async () => {
  expect(await holdButton(950)).toEqual([120.1]);
});

test('a press held past a second repeats the step of 0.1 until it is released', async () => {
  expect(await holdButton(1350)).toEqual([120.1, 120.1, 120.1, 120.1]);
});
