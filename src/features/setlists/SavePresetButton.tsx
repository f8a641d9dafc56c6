import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { useGuardedWrite } from '@/features/premium';
import { useLibrary, useLibraryState, type PresetDraft } from '@/shared/library/libraryStore';
import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS } from '@/shared/theme/tokens';

import { useIsAddingLocked, useSongCountText } from './freeTier';
import { NameDialog } from './NameDialog';
import { SetlistPicker } from './SetlistPicker';
import { useSongSummary } from './useSongSummary';

export function SavePresetButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // Until the library has loaded, it is unknown whether a first setlist is needed.
  const isLoaded = useLibraryState((state) => state.isLoaded);
  return (
    <>
      <IconButton
        icon={BookmarkPlus}
        label={t('songs.saveAs.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isLoaded && <SavePresetDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Saves the working click and an armed trainer as a song, which becomes the loaded song. */
function SavePresetDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const library = useLibrary();
  const playback = usePlayback();
  const runGuardedWrite = useGuardedWrite();
  const setlists = useLibraryState((state) => state.setlists);
  const isLocked = useIsAddingLocked('preset');

  const workingClick = usePlaybackState((state) => state.click);
  const trainer = usePlaybackState((state) => state.trainer?.config ?? null);
  // During a ramp the tempo is only passing through, and the target is the song's tempo.
  const click = { ...workingClick, bpm: trainer?.targetBpm ?? workingClick.bpm };
  // The ids last as long as the dialog, so that a repeated Save writes the same records.
  const [presetId] = useState(library.createRecordId);
  const [firstSetlistId] = useState(library.createRecordId);
  const [selectedId, setSelectedId] = useState(() => playback.getState().activePreset?.setlistId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const storedSetlist = setlists.find(({ id }) => id === selectedId) ?? setlists[0];
  const setlist = storedSetlist ?? {
    kind: 'setlist' as const,
    id: firstSetlistId,
    name: t('songs.saveAs.firstSetlistName'),
  };
  const songCountText = useSongCountText(setlist.id);
  const { tempoAndFeel } = useSongSummary(click, trainer !== null);
  const hasChoice = setlists.length > 1;

  async function savePreset(name: string): Promise<void> {
    const draft: PresetDraft = {
      kind: 'preset',
      id: presetId,
      setlistId: setlist.id,
      name,
      ...click,
      trainer,
    };
    const drafts = storedSetlist ? [draft] : [setlist, draft];
    if (!(await runGuardedWrite(() => library.saveRecords(drafts)))) return;

    playback.setActivePreset(library.findRecord(draft) ?? null);
    // The song strip shows the result, so there is no toast.
    AccessibilityInfo.announceForAccessibility(t('songs.added', { name }));
    onClose();
  }

  return (
    <>
      <NameDialog
        title={t('songs.saveAs.title')}
        message={tempoAndFeel}
        locked={isLocked}
        hidden={isPickerOpen}
        onSave={savePreset}
        onCancel={onClose}
      >
        <Section title={t('songs.saveAs.setlist')}>
          <Card style={styles.setlist}>
            <ListRow
              title={setlist.name}
              subtitle={storedSetlist ? songCountText : t('setlists.new')}
              icon={ListMusic}
              chevron={hasChoice}
              onPress={hasChoice ? () => setIsPickerOpen(true) : undefined}
            />
          </Card>
        </Section>
      </NameDialog>
      {isPickerOpen && (
        <SetlistPicker
          title={t('songs.saveAs.chooseSetlist')}
          setlists={setlists}
          selectedId={setlist.id}
          onSelect={({ id }) => setSelectedId(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  setlist: { borderRadius: RADIUS.sm, backgroundColor: colors.raised },
}));
