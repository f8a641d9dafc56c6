import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { FLASH_COLORS, type Settings } from '@/shared/settings/settings';
import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

import { FLASH_COLOR_VALUES } from './flashColors';

interface FlashSwatchesProps {
  value: Settings['flashColor'];
  onChange: (flashColor: Settings['flashColor']) => void;
}

export function FlashSwatches({ value, onChange }: FlashSwatchesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('cues.flash')} style={styles.group}>
      {FLASH_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`cues.flashColors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.option, color === value && styles.selectedOption]}
        >
          {color === 'off' ? (
            <View style={styles.swatch}>
              <Icon icon={ZapOff} color="muted" size={18} />
            </View>
          ) : (
            <View style={[styles.swatch, { backgroundColor: FLASH_COLOR_VALUES[color] }]} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin lets six 44-point targets fit in a card on a 320-point screen.
  group: { flexDirection: 'row', justifyContent: 'space-around', marginHorizontal: -SPACING.sm },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.full,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: colors.brassText },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.full,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
}));
