import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { HAPTIC_STRENGTHS, type Settings } from '@/shared/settings/settings';
import { useTheme } from '@/shared/theme/theme';
import { SPACING, type ColorName } from '@/shared/theme/tokens';

/** A wave whose amplitude grows with the strength. */
const WAVE_PATHS: Record<Settings['haptics'], string> = {
  off: 'M2 10h24',
  light: 'M2 10q3 -4 6 0t6 0t6 0t6 0',
  medium: 'M2 10q3 -9 6 0t6 0t6 0t6 0',
  heavy: 'M2 10q3 -15 6 0t6 0t6 0t6 0',
};

interface HapticsPickerProps {
  value: Settings['haptics'];
  onChange: (haptics: Settings['haptics']) => void;
}

export function HapticsPicker({ value, onChange }: HapticsPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const options = HAPTIC_STRENGTHS.map((strength) => {
    const label = t(`cues.strengths.${strength}`);
    const renderContent = (color: ColorName): ReactNode => (
      <>
        <Svg aria-hidden width={28} height={20} fill="none" stroke={colors[color]}>
          <Path d={WAVE_PATHS[strength]} strokeWidth={2} strokeLinecap="round" />
        </Svg>
        <Text variant="label" color={color} align="center" style={styles.label}>
          {label}
        </Text>
      </>
    );
    return { value: strength, label, renderContent };
  });

  return (
    <SegmentedControl
      label={t('cues.haptics')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: SPACING.xs } });
