import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS } from '@/shared/theme/tokens';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'locked' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADIUS.full,
    borderColor: colors.idle,
    backgroundColor: colors.raised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.brass, backgroundColor: colors.brass },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.full, backgroundColor: colors.idle },
  thumbOn: { backgroundColor: colors.onBrass },
}));
