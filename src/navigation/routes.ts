import type { LinkingOptions } from '@react-navigation/native';

import type { UnlockReason } from '@/features/premium';

export type RootStackParamList = {
  Metronome: undefined;
  Stage: undefined;
  Setlists: undefined;
  SetlistDetail: { setlistId: string };
  PresetEditor: { setlistId: string; presetId?: string };
  Import: { setlistId?: string } | undefined;
  Trainer: undefined;
  Practice: undefined;
  Kits: undefined;
  KitEditor: { kitId?: string } | undefined;
  Settings: undefined;
  Language: undefined;
  Latency: undefined;
  About: undefined;
  Privacy: undefined;
  Unlock: { reason?: UnlockReason } | undefined;
};

// Types `useNavigation()` in the features, which may not import this layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

/** A link only opens a screen. None creates a record or starts the click. */
export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['barline://'],
  config: {
    initialRouteName: 'Metronome',
    screens: {
      Metronome: '',
      Stage: 'stage',
      Setlists: 'setlists',
      SetlistDetail: 'setlists/:setlistId',
      PresetEditor: 'setlists/:setlistId/song/:presetId?',
      Import: 'import',
      Trainer: 'trainer',
      Practice: 'practice',
      Kits: 'kits',
      KitEditor: 'kits/edit/:kitId?',
      Settings: 'settings',
      Language: 'settings/language',
      Latency: 'settings/latency',
      About: 'settings/about',
      Privacy: 'settings/privacy',
      Unlock: 'unlock',
    },
  },
};
