import Drum from 'lucide-react-native/icons/drum';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { useLibrary, useLibraryState } from '@/shared/library/libraryStore';

import { KitEditor } from './KitEditor';

interface KitEditorScreenProps {
  route: { params?: { kitId?: string } };
}

export function KitEditorScreen({ route }: KitEditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const isLibraryLoaded = useLibraryState((state) => state.isLoaded);
  const kitId = route.params?.kitId;

  if (kitId === undefined) return <KitEditor />;
  if (isLibraryLoaded) return <SavedKitEditor key={kitId} kitId={kitId} />;
  return (
    <Screen title={t('kits.mixAndMatch')}>
      <Spinner />
    </Screen>
  );
}

function SavedKitEditor({ kitId }: { kitId: string }): ReactNode {
  const { t } = useTranslation();
  const { findRecord } = useLibrary();
  // Read once, so that a delete that arrives by sync does not discard the draft.
  const [kit] = useState(() => findRecord({ kind: 'kit', id: kitId }));

  if (kit) return <KitEditor kit={kit} />;
  return (
    <Screen title={t('kits.mixAndMatch')}>
      <EmptyState
        icon={Drum}
        title={t('kits.editor.missing')}
        message={t('kits.editor.missingHint')}
      />
    </Screen>
  );
}
