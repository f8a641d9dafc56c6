// Hermes has no Intl.PluralRules, without which i18next applies English plurals to every language.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from './languages';
import { TRANSLATIONS } from './translations';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([tag, translation]) => [tag, { translation }]),
    ),
    initAsync: false,
    // React renders values as text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
