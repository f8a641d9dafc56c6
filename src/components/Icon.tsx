import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/shared/theme/theme';
import type { ColorName } from '@/shared/theme/tokens';

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`: the package root bundles every icon. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
  filled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph
      color={colors[color]}
      fill={filled ? colors[color] : 'none'}
      size={size}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
