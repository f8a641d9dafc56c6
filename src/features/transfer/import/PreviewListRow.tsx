import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/shared/i18n/useFormat';
import { formatTimeSignature } from '@/shared/music/meter';
import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

import type { PreviewRow, RowEdit } from './previewRows';
import { truncateText } from './truncateText';
import { isHeadingRow, isWarning } from '../parsing/song';

interface PreviewListRowProps extends PreviewRow {
  isFirst: boolean;
  isLast: boolean;
  onEdit: (index: number, edit: RowEdit) => void;
  onOpen: (index: number) => void;
}

/** Takes the row's fields as props, so that a change to one row renders no other again. */
export const PreviewListRow = memo(function PreviewListRow({
  isFirst,
  isLast,
  onEdit,
  onOpen,
  ...row
}: PreviewListRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { index, song, flags, isSelected } = row;
  const isHeading = isHeadingRow(row);
  const bpm = useFormat().formatBpm(song.bpm);
  const signature = formatTimeSignature(song);
  const textColor = isSelected ? 'text' : 'muted';

  return (
    <View
      style={[styles.row, isFirst ? styles.firstRow : styles.divider, isLast && styles.lastRow]}
    >
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('transfer.preview.includeSong', { name: song.name })}
        onPress={() => onEdit(index, { isSelected: !isSelected })}
        style={styles.checkboxTarget}
      >
        <View style={[styles.checkbox, isSelected && styles.checkboxSelected]}>
          {isSelected && <Icon icon={Check} color="onBrass" size={16} />}
        </View>
      </Touchable>
      <Touchable
        accessibilityHint={t('transfer.preview.correctSong')}
        onPress={() => onOpen(index)}
        style={styles.content}
      >
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="bodyStrong" color={textColor}>
              {song.name}
            </Text>
            {!isHeading && (
              <Text variant="caption" color="muted">
                {signature}
                {song.tempoUnit !== 'quarter' && ` · ${t(`music.tempoUnits.${song.tempoUnit}`)}`}
              </Text>
            )}
          </View>
          {!isHeading && (
            <>
              <Text variant="subheading" color={textColor} tabular maxScale={1.3}>
                {bpm}
              </Text>
              <Icon icon={Pencil} color="muted" size={16} />
            </>
          )}
        </View>
        {flags.map((flag, flagIndex) => (
          <View key={flagIndex} style={styles.flag}>
            {isWarning(flag) && <Icon icon={TriangleAlert} color="brassText" size={14} />}
            <Text
              variant="caption"
              color={isWarning(flag) ? 'brassText' : 'muted'}
              style={styles.texts}
            >
              {t(`transfer.flags.${flag.code}`, {
                text: truncateText(flag.text ?? ''),
                bpm,
                signature,
              })}
            </Text>
          </View>
        ))}
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  lastRow: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.line },
  checkboxTarget: { justifyContent: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: SPACING.sm,
    borderColor: colors.idle,
  },
  checkboxSelected: { borderColor: colors.brass, backgroundColor: colors.brass },
  content: { flex: 1, gap: 2, paddingVertical: SPACING.md, paddingRight: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  flag: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  texts: { flex: 1 },
}));
