// Hermes has no Intl.PluralRules, without which i18next applies English plurals to every language.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from './languages';
import en from './locales/en';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React renders values as text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
