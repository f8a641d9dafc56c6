import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
}

/** Fills a screen that has nothing to show. `children` are the actions that lead on. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.disc}>
        <Icon icon={icon} color="brassText" size={34} />
      </View>
      <Text variant="subheading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 340,
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  disc: {
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.full,
    backgroundColor: colors.raised,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
}));
