import { useState, type ReactNode } from 'react';

import { ImportPreview } from './ImportPreview';
import { SourceForm } from './SourceForm';
import type { SongList } from '../parsing/parseSongList';

interface ImportScreenProps {
  route: { params?: { setlistId?: string } };
}

/** Imports into the setlist `setlistId`, or into a new one. */
export function ImportScreen({ route }: ImportScreenProps): ReactNode {
  const [typedText, setTypedText] = useState('');
  const [songList, setSongList] = useState<SongList | null>(null);

  return songList ? (
    <ImportPreview
      songList={songList}
      setlistId={route.params?.setlistId}
      onStartOver={() => setSongList(null)}
    />
  ) : (
    <SourceForm typedText={typedText} onChangeText={setTypedText} onRead={setSongList} />
  );
}
