import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';

import { KitRow } from './KitRow';
import { useKitOptions } from './useKitOptions';

interface KitPickerProps {
  kitId: string;
  onChange: (kitId: string) => void;
}

/** A row that shows a song's kit, and opens the list of kits in a sheet. */
export function KitPicker({ kitId, onChange }: KitPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const kits = useKitOptions();
  const selectedKit = kits.find((kit) => kit.id === kitId);

  function describeSelection(): string {
    if (!selectedKit) return t('kits.deletedKit');
    const { name, isLocked } = selectedKit;
    return isLocked ? t('kits.lockedKit', { name }) : name;
  }

  function selectKit(selectedKitId: string): void {
    setIsOpen(false);
    onChange(selectedKitId);
  }

  return (
    <>
      <ListRow
        title={t('kits.kit')}
        subtitle={describeSelection()}
        chevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('kits.kit')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('kits.kit')}>
            <Card>
              {kits.map((kit) => (
                <KitRow
                  key={kit.id}
                  kit={kit}
                  selected={kit === selectedKit}
                  onSelect={selectKit}
                />
              ))}
            </Card>
          </View>
        </Sheet>
      )}
    </>
  );
}
