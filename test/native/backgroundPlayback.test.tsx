import { Platform } from 'react-native';

import { DEFAULT_TRAINER_CONFIG } from '@/shared/music/trainerConfig';

import { flushPromises, launchStores, setAppState } from './launchStores';
import { audioSystem } from '../doubles/audioSystem';
import { FakeAudioContext } from '../doubles/fakeAudioContext';

const system = audioSystem.state;
let app;

async function startPlayback() {
  await app.playback.startPlayback();
  await flushPromises();
}

async function pressControl(control) {
  audioSystem.pressControl(control);
  await flushPromises();
}

/** Advances the audio clock, and returns the onsets in seconds of the clicks that it played. */
async function recordOnsets(durationSec) {
  await flushPromises();
  const context = FakeAudioContext.latest;
  const earlierCount = context.listPlayedSounds().length;
  context.advanceTime(durationSec);
  await flushPromises();
  const sounds = context.listPlayedSounds().slice(earlierCount);
  return sounds.map(({ timeSec }) => timeSec);
}

function loadSong(index) {
  app.playback.loadPreset(app.library.getState().presetsBySetlistId.get('sample-friday')[index]);
}

beforeEach(async () => {
  FakeAudioContext.latest = undefined;
  app = await launchStores();
});

afterEach(() => expect(app.reportError).not.toHaveBeenCalled());

test('acceptance check 7: 60 clicks in 60 s at 60 BPM with the screen locked', async () => {
  app.playback.updateClick({ bpm: 60 });
  await startPlayback();
  await setAppState('background');

  const onsets = await recordOnsets(60);

  expect(onsets).toHaveLength(60);
  onsets.forEach((onsetSec, index) => expect(onsetSec - onsets[0]).toBeCloseTo(index, 6));
  expect(system).toMatchObject(
    Platform.select({
      ios: { isSessionActive: true, sessionOptions: { iosCategory: 'playback', iosOptions: [] } },
      android: { focusType: 'gain', notification: { state: 'playing' } },
    }),
  );
});

describe('other audio', () => {
  test('is left alone at launch', () => {
    expect(system).toMatchObject({ isSessionActive: false, focusType: null, notification: null });
    expect(FakeAudioContext.latest).toBeUndefined();
  });

  test('plays on once "Play over other apps" is switched on', async () => {
    await startPlayback();

    app.settings.updateSettings({ playOverOtherApps: true });

    expect(system).toMatchObject(
      Platform.select({
        ios: { sessionOptions: { iosOptions: ['mixWithOthers'] } },
        android: { focusType: 'gainTransientMayDuck' },
      }),
    );
  });

  test('does not stop the click with a notification sound or new headphones', async () => {
    await startPlayback();

    audioSystem.playNotificationSound();
    audioSystem.connectHeadphones();

    expect(await recordOnsets(2)).toHaveLength(4);
  });
});

test.each([false, true])(
  'a call stops the click and pauses the trainer for good (playOverOtherApps: %s)',
  async (playOverOtherApps) => {
    app.settings.updateSettings({ playOverOtherApps });
    app.playback.armTrainer(DEFAULT_TRAINER_CONFIG);
    await startPlayback();
    await setAppState('background');
    await recordOnsets(30);

    audioSystem.beginCall();
    audioSystem.endCall();

    expect(await recordOnsets(10)).toEqual([]);
    expect(app.playback.getState().status).toBe('stopped');
    expect(app.playback.getState().trainer.elapsedSec).toBeCloseTo(30, 0);
  },
);

test('losing headphones stops the click', async () => {
  await startPlayback();

  audioSystem.disconnectHeadphones();

  expect(await recordOnsets(2)).toEqual([]);
});

test('Start during a call tells the user and leaves playback stopped', async () => {
  audioSystem.beginCall();

  await startPlayback();

  expect(app.playback.getState().status).toBe('stopped');
  expect(app.notices.getState().notice.messageKey).toBe('playback.startFailed');
  app.reportError.mockClear();
});

describe('the lock screen', () => {
  beforeEach(async () => {
    loadSong(1);
    await startPlayback();
    await setAppState('background');
  });

  test('shows the song, tempo and setlist, with transport controls only', () => {
    expect(system.notification).toEqual({
      title: 'Harbour Lights',
      artist: '132.5 BPM · 4/4',
      album: 'Friday set',
      state: 'playing',
      speed: 1,
    });
    expect(system.enabledControls).toEqual(
      new Set(['play', 'pause', 'stop', 'previousTrack', 'nextTrack']),
    );
  });

  test('shows the new name of the loaded song after a rename', async () => {
    const { activePreset } = app.playback.getState();

    await Promise.all([
      app.library.saveRecords([{ ...activePreset, name: 'Harbour Reprise' }]),
      jest.advanceTimersByTimeAsync(1000),
    ]);

    expect(system.notification.title).toBe('Harbour Reprise');
  });

  test('names a tempo unit other than the quarter note', async () => {
    app.playback.updateClick({ bpm: 60, beatsPerBar: 2, beatUnit: 2, tempoUnit: 'half' });
    await flushPromises();

    expect(system.notification.artist).toBe('Half note = 60 BPM · 2/2');
  });

  test('stops the click and releases audio focus, then starts it again', async () => {
    await pressControl('pause');
    expect(await recordOnsets(2)).toEqual([]);
    expect(system).toMatchObject({ isSessionActive: false, focusType: null });
    expect(system.notification).toMatchObject({ state: 'paused', speed: 0 });

    await pressControl('play');
    expect(await recordOnsets(2)).not.toEqual([]);
  });

  test('plays the next song', async () => {
    await pressControl('nextTrack');

    const onsets = await recordOnsets(5);
    expect(system.notification.title).toBe('Slow Waltz');
    expect(onsets.at(-1) - onsets.at(-2)).toBeCloseTo(60 / 84, 4);
  });

  test('offers no Previous on the first song', async () => {
    await pressControl('previousTrack');

    expect(system.notification.title).toBe('Opening Number');
    expect(system.enabledControls).not.toContain('previousTrack');
  });

  test('gets one update for a dial drag, with the final tempo', async () => {
    await setAppState('active');
    const earlierCallCount = system.notificationCallCount;
    for (let bpm = 100; bpm <= 140; bpm += 1) {
      app.playback.updateClick({ bpm });
      await flushPromises();
    }

    await setAppState('background');

    expect(system.notification.artist).toBe('140 BPM · 4/4');
    expect(system.notificationCallCount - earlierCallCount).toBe(1);
  });

  test('closes when dismissed, and returns with its controls at the next Start', async () => {
    audioSystem.dismissNotification();
    expect(await recordOnsets(2)).toEqual([]);
    expect(system.notification).toBeNull();

    await startPlayback();
    expect(system.enabledControls).toContain('pause');
  });
});
