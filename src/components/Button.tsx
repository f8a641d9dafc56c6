import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SPACING, type ColorName } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { LockBadge } from './LockBadge';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'brass', content: 'onBrass' },
  secondary: { fill: 'raised', content: 'text' },
  danger: { fill: 'raised', content: 'danger' },
  plain: { fill: null, content: 'muted' },
} as const satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  /** `large` is for the main action of a screen. */
  size?: 'regular' | 'large';
  icon?: LucideIcon;
  iconFilled?: boolean;
  /** Shows the lock badge. The button stays enabled, so that it can open Unlock. */
  locked?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  size = 'regular',
  icon,
  iconFilled,
  locked = false,
  busy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const textVariant = size === 'large' ? 'subheading' : 'bodyStrong';
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[size], fill && { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {busy && <Spinner color={content} />}
      {icon && !busy && <Icon icon={icon} color={content} size={20} filled={iconFilled} />}
      <Text
        variant={textVariant}
        color={content}
        align="center"
        maxScale={1.5}
        style={styles.label}
      >
        {label}
      </Text>
      {locked && <LockBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: 52, borderRadius: RADIUS.md },
  large: { minHeight: 64, borderRadius: RADIUS.lg },
  label: { flexShrink: 1, minWidth: 0 },
});
