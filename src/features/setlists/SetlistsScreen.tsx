import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { usePlaybackState } from '@/features/playback';
import { useRequestUnlock } from '@/features/premium';
import { SyncBadge } from '@/features/sync';
import { useLibraryState } from '@/shared/library/libraryStore';
import type { Setlist } from '@/shared/records/records';
import { SPACING } from '@/shared/theme/tokens';

import { LoadingScreen } from './FallbackScreens';
import { useIsAddingLocked, useSongCountText } from './freeTier';
import type { RecordRowProps } from './list/RecordCell';
import { SearchableRecordList } from './list/SearchableRecordList';
import { NewSetlistDialog } from './NewSetlistDialog';
import { SetlistMenu, type SetlistMenuStep } from './SetlistMenu';
import { useRecordMenu } from './useRecordMenu';

export function SetlistsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestUnlock = useRequestUnlock();
  const isLoaded = useLibraryState((state) => state.isLoaded);
  const setlists = useLibraryState((state) => state.setlists);
  const isLocked = useIsAddingLocked('setlist');
  const [menu, openMenu] = useRecordMenu<Setlist, SetlistMenuStep>();
  const [isCreating, setIsCreating] = useState(false);
  const isEmpty = setlists.length === 0;

  async function openNewSetlistDialog(): Promise<void> {
    if (!isLocked || (await requestUnlock('setlists'))) setIsCreating(true);
  }

  if (!isLoaded) return <LoadingScreen title={t('setlists.title')} />;

  const buttons = (
    <View style={[styles.buttons, !isEmpty && styles.buttonRow]}>
      <Button
        label={t('setlists.new')}
        icon={Plus}
        variant={isEmpty ? 'primary' : 'secondary'}
        locked={isLocked}
        onPress={() => void openNewSetlistDialog()}
        style={styles.button}
      />
      <Button
        label={t('setlists.import')}
        icon={Download}
        onPress={() => navigation.navigate('Import')}
        style={styles.button}
      />
    </View>
  );

  return (
    <>
      <Screen title={t('setlists.title')} subtitle={<SyncBadge />} scrollable={isEmpty}>
        {isEmpty ? (
          <EmptyState
            icon={ListMusic}
            title={t('setlists.empty.title')}
            message={t('setlists.empty.message')}
          >
            {buttons}
          </EmptyState>
        ) : (
          <SearchableRecordList
            records={setlists}
            searchLabel={t('setlists.search')}
            RowComponent={SetlistRow}
            onOpenMenu={openMenu}
          >
            {buttons}
          </SearchableRecordList>
        )}
      </Screen>
      {menu && <SetlistMenu menu={menu} siblings={setlists} />}
      {isCreating && <NewSetlistDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}

function SetlistRow({ record: setlist, actions }: RecordRowProps<Setlist>): ReactNode {
  const navigation = useNavigation();
  const songCountText = useSongCountText(setlist.id);
  const isActive = usePlaybackState((state) => state.activePreset?.setlistId === setlist.id);
  return (
    <ListRow
      title={setlist.name}
      subtitle={songCountText}
      icon={ListMusic}
      selected={isActive}
      actions={actions}
      onPress={() => navigation.navigate('SetlistDetail', { setlistId: setlist.id })}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, maxWidth: '100%' },
});
