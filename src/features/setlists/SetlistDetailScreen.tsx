import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useRequestUnlock } from '@/features/premium';
import { SyncBadge } from '@/features/sync';
import { ShareSetlistButton } from '@/features/transfer';
import { useLibraryState } from '@/shared/library/libraryStore';
import type { Preset, Setlist } from '@/shared/records/records';

import { LoadingScreen, MissingRecordScreen } from './FallbackScreens';
import { useIsAddingLocked, useSongCountText } from './freeTier';
import { SearchableRecordList } from './list/SearchableRecordList';
import { SetlistMenu, type SetlistMenuStep } from './SetlistMenu';
import { SongMenu, type SongMenuStep } from './SongMenu';
import { SongRow } from './SongRow';
import { usePresets } from './usePresets';
import { useRecordMenu } from './useRecordMenu';
import { useSongPosition } from './useSongPosition';

export function SetlistDetailScreen({
  route,
}: StaticScreenProps<{ setlistId: string }>): ReactNode {
  const { setlistId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestUnlock = useRequestUnlock();
  const isLoaded = useLibraryState((state) => state.isLoaded);
  const setlist = useLibraryState((state) => state.setlists.find(({ id }) => id === setlistId));
  const presets = usePresets(setlistId);
  const songPosition = useSongPosition();
  const songCountText = useSongCountText(setlistId);
  const isLocked = useIsAddingLocked('preset');
  const [setlistMenu, openSetlistMenu] = useRecordMenu<Setlist, SetlistMenuStep>();
  const [songMenu, openSongMenu] = useRecordMenu<Preset, SongMenuStep>();
  const isEmpty = presets.length === 0;

  async function addSong(): Promise<void> {
    if (!isLocked || (await requestUnlock('songs'))) {
      navigation.navigate('PresetEditor', { setlistId });
    }
  }

  if (!isLoaded) return <LoadingScreen />;
  if (!setlist) return <MissingRecordScreen title={t('setlists.missing.title')} />;

  const addButton = (
    <Button
      label={t('songs.add')}
      icon={Plus}
      variant={isEmpty ? 'primary' : 'secondary'}
      locked={isLocked}
      onPress={() => void addSong()}
    />
  );

  return (
    <>
      <Screen
        title={setlist.name}
        scrollable={isEmpty}
        subtitle={
          <>
            <Text color="muted">{songCountText}</Text>
            <SyncBadge />
          </>
        }
        actions={
          <>
            {!isEmpty && <ShareSetlistButton setlistId={setlistId} />}
            <IconButton
              icon={Ellipsis}
              label={t('setlists.options')}
              onPress={() => openSetlistMenu(setlist)}
            />
          </>
        }
      >
        {isEmpty ? (
          <EmptyState
            icon={Music}
            title={t('songs.empty.title')}
            message={t('songs.empty.message')}
          >
            {addButton}
            <Button
              label={t('setlists.importSongs')}
              icon={Download}
              onPress={() => navigation.navigate('Import', { setlistId })}
            />
          </EmptyState>
        ) : (
          <SearchableRecordList
            records={presets}
            initialIndex={songPosition?.setlist.id === setlistId ? songPosition.index : 0}
            searchLabel={t('songs.search')}
            RowComponent={SongRow}
            onOpenMenu={openSongMenu}
          >
            {addButton}
          </SearchableRecordList>
        )}
      </Screen>
      {setlistMenu && <SetlistMenu menu={setlistMenu} onDelete={() => navigation.goBack()} />}
      {songMenu && <SongMenu menu={songMenu} />}
    </>
  );
}
