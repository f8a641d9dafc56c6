import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/theme';
import { SPACING, type ColorName } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { LockBadge } from './LockBadge';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Truncates a title that the user typed. */
  titleLineCount?: number;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Follows the title on its line. */
  badge?: ReactNode;
  /** Content at the end of the pressable area, such as a value. */
  trailing?: ReactNode;
  /** Controls beside the pressable area. Screen readers cannot reach a control inside it. */
  actions?: ReactNode;
  chevron?: boolean;
  locked?: boolean;
  selected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  selected = false,
  titleColor = selected ? 'brassText' : 'text',
  titleLineCount,
  icon,
  leading,
  badge,
  trailing,
  actions,
  chevron = false,
  locked = false,
  ...touchableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const hasActions = Boolean(actions);
  const mainStyle = [styles.main, hasActions && styles.mainBeforeActions];
  const content = (
    <>
      {icon && <Icon icon={icon} color={titleColor === 'danger' ? 'danger' : 'brassText'} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="bodyStrong"
            color={titleColor}
            numberOfLines={titleLineCount}
            style={styles.title}
          >
            {title}
          </Text>
          {badge}
          {locked && <LockBadge />}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {chevron && <Icon icon={ChevronRight} color="muted" size={20} />}
    </>
  );

  return (
    <View style={[styles.row, selected && styles.selected]}>
      {touchableProps.onPress ? (
        <Touchable style={mainStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {hasActions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: colors.raised },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  mainBeforeActions: { paddingRight: SPACING.sm },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1, minWidth: 0 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
}));
