import type { ReactNode } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from '@/shared/theme/theme';
import type { ColorName } from '@/shared/theme/tokens';
import { FONT_WEIGHTS, TEXT_VARIANTS, type TextVariant } from '@/shared/theme/typography';

interface TextStyleOptions {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, for numbers that change. */
  tabular?: boolean;
  /** Replaces the variant's size, for text that is fitted to its container. */
  size?: number;
  /** Caps the user's text size, for text in a container that cannot grow. */
  maxScale?: number;
}

/** Resolves theme and font scaling for `Text` and for text inputs. */
export function useTextStyle({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  size,
  maxScale,
}: TextStyleOptions): TextStyle {
  const { colors, fontScale } = useTheme();
  const metrics = TEXT_VARIANTS[variant];
  const fontSize = (size ?? metrics.fontSize) * Math.min(fontScale, maxScale ?? metrics.maxScale);
  return {
    color: colors[color],
    fontFamily: metrics.fontFamily,
    // A browser needs the weight for its CJK fallback. On Android it would replace the typeface.
    fontWeight: Platform.OS === 'web' ? FONT_WEIGHTS[metrics.fontFamily] : undefined,
    fontSize,
    lineHeight: Math.round(fontSize * metrics.lineHeightRatio),
    textAlign: align,
    fontVariant: tabular ? ['tabular-nums'] : undefined,
  };
}

export function Text({
  variant,
  color,
  align,
  tabular,
  size,
  maxScale,
  style,
  ...nativeProps
}: TextStyleOptions & NativeTextProps): ReactNode {
  const textStyle = useTextStyle({ variant, color, align, tabular, size, maxScale });
  return (
    <NativeText
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[textStyle, style]}
      {...nativeProps}
    />
  );
}
