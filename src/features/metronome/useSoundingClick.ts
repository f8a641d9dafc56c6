import { usePlaybackState } from '@/features/playback';
import type { ClickSettings } from '@/shared/music/clickSettings';

/** Selects from the settings being heard, which differ from `click` until a change's bar line. */
export function useSoundingClick<Selection>(
  selector: (click: ClickSettings) => Selection,
): Selection {
  return usePlaybackState((state) => selector(state.outgoingClick ?? state.click));
}
