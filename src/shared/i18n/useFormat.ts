import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from './createFormatters';

// Intl formatters are too slow to construct for every list row.
const formattersByLanguage = new Map<string, Formatters>();

/** Returns the number and time formatters of the app's language. */
export function useFormat(): Formatters {
  const { language } = useTranslation().i18n;
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}
