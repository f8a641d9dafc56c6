import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import * as tempoMarkings from '@/shared/music/tempoMarkings';

import { advanceTimers, renderApp } from './renderApp';

test.each([
  ['', 'Barline'],
  ['stage', 'Allegro'],
  ['setlists', 'Setlists'],
  ['setlists/sample-friday', 'Friday set'],
  ['setlists/sample-practice/song/sample-practice-2', 'Edit song'],
  ['import', /^Import/],
  ['trainer', 'Tempo Trainer'],
  ['practice', 'Practice'],
  ['kits', 'Sound Kits'],
  ['kits/edit', 'Mix & Match'],
  ['settings', 'Settings'],
  ['settings/language', 'Language'],
  ['settings/latency', /latency/i],
  ['settings/about', /^About/],
  ['settings/privacy', 'Privacy'],
  ['unlock', /^Pay once/],
])('barline://%s renders its screen', async (path, expectedHeading) => {
  await renderApp({ path, hasSample: true });
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedHeading);
});

test('the Time & Feel sheet renders', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: /^Time & Feel/ }));
  await advanceTimers();
  expect(screen.getByRole('radio', { name: '4/4', includeHiddenElements: true })).toBeChecked();
});

test('a screen that throws offers the way back to the metronome', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const findTempoMarking = jest.spyOn(tempoMarkings, 'findTempoMarking').mockImplementation(() => {
    throw new Error('findTempoMarking failed');
  });
  await renderApp({ path: 'stage' });
  findTempoMarking.mockRestore();
  consoleError.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Back to the metronome' }));
  await advanceTimers();
  expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('the Trainer screen can stop a click that is not its own', async () => {
  await renderApp({ isPremium: true });
  for (const name of ['Start', 'Trainer']) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTimers();
  }
  expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
});

test.each(['Start', 'Tap'])(
  'touching %s dismisses the keyboard, which commits a typed tempo',
  async (name) => {
    await renderApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    fireEvent(screen.getByRole('button', { name }), 'pressIn', { nativeEvent: { timestamp: 0 } });
    expect(dismissKeyboard).toHaveBeenCalled();
  },
);
