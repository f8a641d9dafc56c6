import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/theme/tokens';

import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  description?: string;
  destructive?: boolean;
  locked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  /** Also called just before the chosen action runs. */
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.rows}>
        {actions.map(({ label, description, destructive, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            titleColor={destructive ? 'danger' : 'text'}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}

// Cancels the rows' own padding, so that their icons align with the title.
const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
