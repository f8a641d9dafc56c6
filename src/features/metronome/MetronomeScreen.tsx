import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AccentRow } from '@/components/music/AccentRow';
import { PlayButton } from '@/components/music/PlayButton';
import { TapButton } from '@/components/music/TapButton';
import { useBeatPulse } from '@/components/music/useBeatPulse';
import { useWindowLayout } from '@/components/useWindowLayout';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { AdBanner } from '@/features/premium';
import { MAX_CONTENT_WIDTH, SPACING } from '@/shared/theme/tokens';

import { ActiveTools } from './ActiveTools';
import { BeatDisplay } from './display/BeatDisplay';
import { HomeHeader } from './HomeHeader';
import { useKeyboardShortcuts } from './keys/useKeyboardShortcuts';
import { NavigationRow } from './NavigationRow';
import { TimeFeelSummary } from './TimeFeelSummary';

const MAX_TWO_PANE_WIDTH = 1160;
const MAX_DISPLAY_PANE_HEIGHT = 640;

export function MetronomeScreen(): ReactNode {
  const { updateClick, togglePlayback, subscribeToBeats } = usePlayback();
  const accents = usePlaybackState((state) => state.click.accents);
  const isPlaying = usePlaybackState((state) => state.status !== 'stopped');
  const { isShort, hasTwoPanes } = useWindowLayout();
  const pulse = useBeatPulse(subscribeToBeats);
  const scrollRef = useRef<ScrollView>(null);
  useKeyboardShortcuts();
  const gap = isShort ? 6 : SPACING.md;

  return (
    <>
      <View
        style={[styles.panes, { maxWidth: hasTwoPanes ? MAX_TWO_PANE_WIDTH : MAX_CONTENT_WIDTH }]}
      >
        {hasTwoPanes && (
          <View style={styles.displayPane}>
            <BeatDisplay pulse={pulse} />
            <ActiveTools />
          </View>
        )}
        <View style={[styles.controlPane, { gap }]}>
          <HomeHeader isSingleRow={hasTwoPanes && isShort} />
          <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            persistentScrollbar
            onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
            style={hasTwoPanes && styles.fittedScroll}
            contentContainerStyle={[styles.scrollContent, { gap }]}
          >
            {!hasTwoPanes && <BeatDisplay pulse={pulse} />}
            <View>
              {!hasTwoPanes && <ActiveTools />}
              <AccentRow
                accents={accents}
                pulse={pulse}
                onChange={(newAccents) => updateClick({ accents: newAccents })}
              />
            </View>
            <TimeFeelSummary />
          </ScrollView>
          <View style={styles.transport}>
            <TapButton
              size="large"
              onChange={(bpm) => updateClick({ bpm })}
              style={styles.tapButton}
            />
            <PlayButton isPlaying={isPlaying} onPress={togglePlayback} style={styles.playButton} />
          </View>
          <NavigationRow />
        </View>
      </View>
      <AdBanner />
    </>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.edge,
    paddingVertical: SPACING.xs,
  },
  displayPane: {
    alignSelf: 'center',
    width: '45%',
    height: '100%',
    maxHeight: MAX_DISPLAY_PANE_HEIGHT,
    paddingVertical: SPACING.sm,
  },
  controlPane: { flex: 1, justifyContent: 'center' },
  fittedScroll: { flexGrow: 0 },
  scrollContent: { flexGrow: 1 },
  transport: { flexDirection: 'row', gap: SPACING.sm },
  tapButton: { minWidth: '35%' },
  playButton: { flex: 1 },
});
