import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { usePlaybackState } from '@/features/playback';
import { PracticeStatus } from '@/features/practice';
import { TrainerStatus } from '@/features/trainer';
import { hasActivePracticeTool } from '@/shared/music/practiceConfig';
import { SPACING } from '@/shared/theme/tokens';

/** Shows the trainer and the practice tools that are on. Each group opens its screen. */
export function ActiveTools(): ReactNode {
  const navigation = useNavigation();
  const hasTrainer = usePlaybackState((state) => state.trainer !== null);
  const hasPracticeTool = usePlaybackState((state) => hasActivePracticeTool(state.practice));

  return (
    <View style={styles.row}>
      {hasTrainer && (
        <Touchable
          onPress={() => navigation.navigate('Trainer')}
          style={[styles.row, styles.group]}
        >
          <TrainerStatus />
        </Touchable>
      )}
      {hasPracticeTool && (
        <Touchable
          onPress={() => navigation.navigate('Practice')}
          style={[styles.row, styles.group]}
        >
          <PracticeStatus />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xs },
  group: { maxWidth: '100%', alignContent: 'center', rowGap: SPACING.xs, paddingVertical: 6 },
});
