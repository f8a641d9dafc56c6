import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/shared/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useWindowLayout } from './useWindowLayout';

interface ScreenProps {
  /** Omit it only when the content has its own heading. */
  title?: string;
  /** A row of text and chips under the title. */
  subtitle?: ReactNode;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  dismissal?: 'back' | 'close';
  /** Set to false when the content scrolls by itself, as a virtualised list does. */
  scrollable?: boolean;
  /** Widens the column for content in two panes. */
  wide?: boolean;
}

export function Screen({
  title,
  subtitle,
  actions,
  footer,
  dismissal = 'back',
  scrollable = true,
  wide = false,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort, hasTwoPanes } = useWindowLayout();
  // Above the keyboard, a phone in landscape has room for the field or the footer, but not both.
  const isFooterHidden = useIsKeyboardVisible() && isShort && hasTwoPanes;
  const hasLargeTitle = title !== undefined && !isShort;
  const columnStyle = [styles.column, wide && styles.wideColumn];

  const body = (
    <>
      {(hasLargeTitle || Boolean(subtitle)) && (
        <View>
          {hasLargeTitle && (
            <Text role="heading" variant="title">
              {title}
            </Text>
          )}
          <View style={styles.subtitle}>{subtitle}</View>
        </View>
      )}
      {children}
    </>
  );

  return (
    <View style={styles.fill}>
      <View style={[columnStyle, styles.header]}>
        {dismissal === 'back' && (
          <IconButton
            icon={ChevronLeft}
            iconSize={26}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.fill}>
          {title !== undefined && isShort && (
            <Text role="heading" variant="subheading" maxScale={1.2} numberOfLines={2}>
              {title}
            </Text>
          )}
        </View>
        {actions}
        {dismissal === 'close' && (
          <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
        )}
      </View>
      {scrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnStyle, styles.content]}
        >
          {body}
        </ScrollView>
      ) : (
        <View style={[columnStyle, styles.content, styles.fill]}>{body}</View>
      )}
      {Boolean(footer) && !isFooterHidden && (
        <View style={[columnStyle, styles.footer]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  wideColumn: { maxWidth: 960 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.edge,
    paddingBottom: SPACING.md,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.edge,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
