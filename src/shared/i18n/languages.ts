/** Each supported language under its own name, in the order of the picker. */
export const LANGUAGE_NAMES = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português (Brasil)',
  tr: 'Türkçe',
  ru: 'Русский',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchLanguage(languageTag: string): Language | undefined {
  const [languageCode, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (languageCode !== 'zh') return LANGUAGES.find((language) => language === languageCode);

  // An explicit script outranks the region: zh-Hans-HK is Simplified.
  if (subtags.includes('hans')) return 'zh-Hans';
  return subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag))
    ? 'zh-Hant'
    : 'zh-Hans';
}

/** Returns the first supported language in the device's ordered BCP 47 tags, or English. */
export function resolveDeviceLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}
