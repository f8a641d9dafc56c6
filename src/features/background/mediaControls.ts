/** What the lock screen shows. */
export interface NowPlaying {
  title: string;
  subtitle: string;
  /** Empty when no song is loaded. */
  setlistName: string;
  isPlaying: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
}

export interface MediaCommandHandlers {
  onPlay: () => void;
  onStop: () => void;
  onPrevious: () => void;
  onNext: () => void;
  /** The user closed the controls. */
  onDismiss: () => void;
}

/** The system's media controls. A call must settle before the next one is made. */
export interface MediaControls {
  showControls(nowPlaying: NowPlaying): Promise<void>;
  hideControls(): Promise<void>;
}
