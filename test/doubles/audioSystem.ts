// Stands in for AudioManager and PlaybackNotificationManager of react-native-audio-api 0.13.6,
// following its Objective-C or Kotlin source, patches/ included, for the Jest project's platform.
import { Platform } from 'react-native';

const IOS_DEFAULT_CONTROLS = [
  'play',
  'pause',
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
];

const createInitialState = () => ({
  /** iOS: the argument of the last `setAudioSessionOptions`. */
  sessionOptions: null,
  isSessionActive: false,
  isInCall: false,
  isObservingInterruptions: false,
  /** Android: the type of the audio focus that the app holds. */
  focusType: null,
  /** The notification's metadata, or null while it is hidden. */
  notification: null,
  enabledControls: new Set(),
  notificationCallCount: 0,
  isNotificationCallPending: false,
});

const isIos = Platform.OS === 'ios';
const state = createInitialState();
const subscriptions = new Set();

function addListener(eventName, listener) {
  const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
  subscriptions.add(subscription);
  return subscription;
}

function emitEvent(eventName, payload = {}) {
  for (const subscription of subscriptions) {
    if (subscription.eventName === eventName) subscription.listener(payload);
  }
}

function emitInterruption(payload) {
  const isDelivered = isIos ? state.isObservingInterruptions : state.focusType !== null;
  if (isDelivered) emitEvent('interruption', payload);
}

async function runNotificationCall(applyChange) {
  if (state.isNotificationCallPending)
    throw new Error('Overlapping notification calls race on iOS');
  state.isNotificationCallPending = true;
  await Promise.resolve();
  applyChange();
  state.notificationCallCount += 1;
  state.isNotificationCallPending = false;
}

function showNotification(info) {
  if (isIos && state.notificationCallCount === 0) {
    state.enabledControls = new Set(IOS_DEFAULT_CONTROLS);
  }
  state.notification = { ...state.notification, ...info };
}

export const AudioManager = {
  addSystemEventListener: addListener,
  setAudioSessionOptions(options) {
    if (isIos) state.sessionOptions = options;
  },
  async setAudioSessionActivity(isActive) {
    if (isActive && state.isInCall) throw new Error('Failed to activate audio session');
    if (isIos) state.isSessionActive = isActive;
  },
  observeAudioInterruptions(focusType) {
    if (isIos) state.isObservingInterruptions = Boolean(focusType);
    else if (state.isInCall) state.focusType = null;
    else state.focusType = focusType === true ? 'gain' : focusType || null;
  },
};

export const PlaybackNotificationManager = {
  addEventListener: addListener,
  show: (info) => runNotificationCall(() => showNotification(info)),
  enableControl: (control, isEnabled) =>
    runNotificationCall(() => {
      showNotification({});
      if (isEnabled) state.enabledControls.add(control);
      else state.enabledControls.delete(control);
    }),
  hide: () =>
    runNotificationCall(() => {
      state.notification = null;
      if (!isIos) state.enabledControls.clear();
    }),
};

/** The operating system's side, for a test to drive and inspect. */
export const audioSystem = {
  state,
  resetState() {
    Object.assign(state, createInitialState());
    subscriptions.clear();
  },
  beginCall() {
    state.isInCall = true;
    state.isSessionActive = false;
    emitInterruption({ type: 'began', shouldResume: false });
  },
  endCall() {
    state.isInCall = false;
    emitInterruption({ type: 'ended', shouldResume: true });
  },
  playNotificationSound() {
    if (state.focusType !== null) emitEvent('duck');
  },
  connectHeadphones() {
    if (isIos) emitEvent('routeChange', { reason: 'NewDeviceAvailable' });
  },
  disconnectHeadphones() {
    if (isIos) emitEvent('routeChange', { reason: 'OldDeviceUnavailable' });
    else emitEvent('playbackNotificationPause');
  },
  pressControl(control) {
    if (state.notification === null || !state.enabledControls.has(control)) {
      throw new Error(`The lock screen does not offer the control "${control}"`);
    }
    emitEvent(`playbackNotification${control[0].toUpperCase()}${control.slice(1)}`);
  },
  /** Android only: the user swipes the notification away, or the app out of the recent apps. */
  dismissNotification() {
    emitEvent('playbackNotificationDismissed');
  },
};
