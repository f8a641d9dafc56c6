import Check from 'lucide-react-native/icons/check';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import type { Setlist } from '@/shared/records/records';

interface SetlistPickerProps {
  title: string;
  setlists: readonly Setlist[];
  selectedId?: string;
  onSelect: (setlist: Setlist) => void;
  /** Also called just before `onSelect`. */
  onClose: () => void;
}

export function SetlistPicker({
  title,
  setlists,
  selectedId,
  onSelect,
  onClose,
}: SetlistPickerProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {setlists.map((setlist) => (
          <ListRow
            key={setlist.id}
            title={setlist.name}
            icon={ListMusic}
            selected={setlist.id === selectedId}
            trailing={setlist.id === selectedId && <Icon icon={Check} color="brassText" />}
            onPress={() => {
              onClose();
              onSelect(setlist);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
