import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarlineMark } from '@/components/BarlineMark';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { SavePresetButton, SongStrip, useSongPosition } from '@/features/setlists';
import { SPACING } from '@/shared/theme/tokens';

/** With `isSingleRow`, a loaded song's strip takes the place of the wordmark. */
export function HomeHeader({ isSingleRow }: { isSingleRow: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSong = useSongPosition() !== null;

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.leading}>
          {isSingleRow && hasSong ? (
            <SongStrip />
          ) : (
            <View style={styles.wordmark}>
              <BarlineMark size={22} />
              <Text role="heading" variant="title" size={20} maxScale={1}>
                {t('common.appName')}
              </Text>
            </View>
          )}
        </View>
        <IconButton
          icon={Maximize}
          label={t('stage.open')}
          onPress={() => navigation.navigate('Stage')}
        />
        <SavePresetButton />
        <IconButton
          icon={Settings}
          label={t('metronome.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {!isSingleRow && <SongStrip />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  leading: { flex: 1 },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
