/** The locked feature or limit that opened the Unlock screen. */
export type UnlockReason =
  'setlists' | 'songs' | 'trainer' | 'kits' | 'mixAndMatch' | 'haptics' | 'flash' | 'sync' | 'ads';
