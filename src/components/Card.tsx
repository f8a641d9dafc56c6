import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

interface CardProps {
  /** Pads and spaces free-form content. Otherwise each child is a row, with dividers between. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ padded = false, style, children }: PropsWithChildren<CardProps>): ReactNode {
  const styles = useStyles();
  if (padded) return <View style={[styles.card, styles.padded, style]}>{children}</View>;

  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** Gives a control, such as a stepper or slider, the padding of a row in a `Card`. */
export function CardRow({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colors.surface },
  padded: { gap: SPACING.md, padding: SPACING.lg },
  divider: { borderTopWidth: 1, borderTopColor: colors.line },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
