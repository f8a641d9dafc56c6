import { getLocales, useLocales, type Locale } from 'expo-localization';
import type { i18n as I18n } from 'i18next';
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { resolveDeviceLanguage, type Language } from './languages';
import type { Settings } from '../settings/settings';
import { useSettingsState } from '../settings/settingsStore';

export function resolveLanguage(
  preference: Settings['language'],
  deviceLocales: readonly Locale[] = getLocales(),
): Language {
  if (preference !== 'system') return preference;
  return resolveDeviceLanguage(deviceLocales.map((locale) => locale.languageTag));
}

/** Keeps `i18n` on the language that the settings and the device select. */
export function LanguageProvider({ i18n, children }: PropsWithChildren<{ i18n: I18n }>): ReactNode {
  const preference = useSettingsState((settings) => settings.language);
  const language = resolveLanguage(preference, useLocales());

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    // Browsers choose Han glyph forms and the screen reader's voice from this attribute.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
