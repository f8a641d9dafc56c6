import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING, type ColorName } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatusChipProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Makes the chip a button with a full-size target. */
  onPress?: () => void;
}

export function StatusChip({
  label,
  icon,
  color = 'brassText',
  onPress,
}: StatusChipProps): ReactNode {
  const styles = useStyles();
  const chip = (
    <View style={styles.chip}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="label" color={color} maxScale={1.4} tabular style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return chip;
  return (
    <Touchable onPress={onPress} style={styles.target}>
      {chip}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.raised,
  },
  label: { flexShrink: 1, minWidth: 0 },
}));
