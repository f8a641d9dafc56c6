import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Overlay } from './Overlay';

const MAX_SHEET_WIDTH = 520;
const ANIMATION_CONFIG = { duration: 200 };

interface SheetProps {
  title: string;
  /** A line under the title that stays in view while the content scrolls. */
  status?: string;
  onClose: () => void;
}

/** A bottom sheet that is open for as long as it is mounted. Text fields belong in a `Dialog`. */
export function Sheet({
  title,
  status,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay label={title} onDismiss={onClose}>
      <View style={styles.column}>
        <BottomSheet
          onClose={onClose}
          enablePanDownToClose
          // A drag on the content scrolls it or moves a slider. The handle moves the sheet.
          enableContentPanningGesture={false}
          animationConfigs={ANIMATION_CONFIG}
          topInset={insets.top + SPACING.md}
          // The library's defaults merge the sheet into one element with English labels.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView stickyHeaderIndices={[0]}>
            <View>
              <View style={styles.header}>
                <View style={styles.titles}>
                  <Text role="heading" variant="heading" numberOfLines={2}>
                    {title}
                  </Text>
                  {status !== undefined && (
                    <Text variant="label" color="brassText" maxScale={1.3}>
                      {status}
                    </Text>
                  )}
                </View>
                <IconButton icon={X} label={t('common.close')} onPress={() => onClose()} />
              </View>
            </View>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.edge }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADIUS.full,
    backgroundColor: colors.idle,
  },
  header: {
    flexDirection: 'row',
    paddingLeft: SPACING.edge,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.surface,
  },
  // Reserves the status line, so that nothing moves when it appears.
  titles: { flex: 1, minHeight: 56, paddingTop: 7 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.edge },
}));
