import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/theme/tokens';

import { Text } from './Text';

interface SectionProps {
  title?: string;
  /** A note under the content. */
  hint?: string;
}

export function Section({ title, hint, children }: PropsWithChildren<SectionProps>): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {title}
        </Text>
      )}
      {children}
      {hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
