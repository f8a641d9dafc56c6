import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { createThemedStyles } from '@/shared/theme/theme';
import { MIN_TARGET_SIZE, RADIUS, type ColorName } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: 'plain' | 'raised' | 'outlined' | 'primary';
  color?: ColorName;
  size?: number;
  iconSize?: number;
  iconFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onBrass' : 'text',
  size = MIN_TARGET_SIZE,
  iconSize,
  iconFilled,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} size={iconSize} filled={iconFilled} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  plain: {},
  raised: { backgroundColor: colors.raised },
  outlined: { borderWidth: 1, borderColor: colors.line },
  primary: { backgroundColor: colors.brass },
}));
