export const FONTS = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
  /** Latin only, so reserved for Italian tempo markings. */
  marking: 'Fraunces_500Medium_Italic',
} as const;

export const FONT_WEIGHTS = {
  [FONTS.medium]: '500',
  [FONTS.bold]: '700',
  [FONTS.extraBold]: '800',
  [FONTS.marking]: '500',
} as const;

/** `maxScale` caps the user's text size where the text is already large. */
export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extraBold, fontSize: 80, lineHeightRatio: 1.15, maxScale: 1 },
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeightRatio: 1.3, maxScale: 1.3 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeightRatio: 1.35, maxScale: 1.5 },
  subheading: { fontFamily: FONTS.bold, fontSize: 18, lineHeightRatio: 1.35, maxScale: 1.8 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeightRatio: 1.375, maxScale: 2 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeightRatio: 1.375, maxScale: 2 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeightRatio: 1.385, maxScale: 2 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeightRatio: 1.385, maxScale: 2 },
  marking: { fontFamily: FONTS.marking, fontSize: 22, lineHeightRatio: 1.3, maxScale: 1 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
