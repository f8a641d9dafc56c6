import { audioSystem } from '../doubles/audioSystem';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-audio-api', () => {
  const { AudioManager, PlaybackNotificationManager } =
    jest.requireActual('../doubles/audioSystem');
  const { FakeAudioContext } = jest.requireActual('../doubles/fakeAudioContext');
  return { AudioContext: FakeAudioContext, AudioManager, PlaybackNotificationManager };
});

jest.mock('expo-crypto', () => ({
  getRandomBytes: (byteCount) => jest.requireActual('node:crypto').randomBytes(byteCount),
  getRandomValues: (array) => jest.requireActual('node:crypto').getRandomValues(array),
}));

beforeEach(async () => {
  audioSystem.resetState();
  await jest.requireMock('@react-native-async-storage/async-storage').clear();
});
