import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLibrary, useLibraryState } from '@/shared/library/libraryStore';

import { PresetForm } from './PresetForm';
import { LoadingScreen, MissingRecordScreen } from '../FallbackScreens';

type EditorParams = { setlistId: string; presetId?: string };

export function PresetEditorScreen({ route }: StaticScreenProps<EditorParams>): ReactNode {
  const isLoaded = useLibraryState((state) => state.isLoaded);
  return isLoaded ? <PresetEditor {...route.params} /> : <LoadingScreen />;
}

function PresetEditor({ setlistId, presetId }: EditorParams): ReactNode {
  const { t } = useTranslation();
  const { findRecord } = useLibrary();
  // Read once, so that a change or a deletion that arrives by sync leaves the draft as it is.
  const [{ setlist, preset, isNew }] = useState(() => ({
    setlist: findRecord({ kind: 'setlist', id: setlistId }),
    preset: presetId ? findRecord({ kind: 'preset', id: presetId }) : undefined,
    isNew: !presetId,
  }));

  if (!setlist) return <MissingRecordScreen title={t('setlists.missing.title')} />;
  if (!isNew && preset?.setlistId !== setlist.id) {
    return <MissingRecordScreen title={t('songs.missing')} />;
  }
  return <PresetForm setlistId={setlist.id} initialPreset={preset} />;
}
