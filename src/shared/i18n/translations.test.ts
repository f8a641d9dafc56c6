import { readdirSync, readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';
import { TRANSLATIONS } from './translations';
import { LOANWORDS } from '../../../test/support/loanwords';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.+?\}\}/g;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenTexts(section, prefix = '') {
  return Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

const ENGLISH_TEXTS = new Map(flattenTexts(TRANSLATIONS.en));

function getEnglishText(key) {
  return ENGLISH_TEXTS.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
}

function listPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER))].sort();
}

test('the source uses every key', () => {
  const source = readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
  const templatePatterns = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.+?\}/g, '\\w+')}$`),
  );

  const unusedKeys = [...ENGLISH_TEXTS.keys()]
    .map((key) => key.replace(PLURAL_SUFFIX, ''))
    .filter(
      (key) =>
        !source.includes(`'${key}'`) && !templatePatterns.some((pattern) => pattern.test(key)),
    );
  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGES)('%s', (language) => {
  const texts = flattenTexts(TRANSLATIONS[language]);
  const pluralRules = new Intl.PluralRules(language);

  test('has every key in every plural form of the language, and no other key', () => {
    const { pluralCategories } = pluralRules.resolvedOptions();
    const expectedKeys = [...ENGLISH_TEXTS.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect(texts.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps every placeholder', () => {
    // "Every bar" may leave the number out, unless the singular also covers 21, as in Russian.
    const isCountOptional = (key) => key.endsWith('_one') && pluralRules.select(21) !== 'one';
    const mismatches = texts.filter(([key, text]) => {
      const placeholders = listPlaceholders(isCountOptional(key) ? text + COUNT_PLACEHOLDER : text);
      return placeholders.join() !== listPlaceholders(getEnglishText(key)).join();
    });
    expect(mismatches).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s leaves only loanwords in English',
  (language) => {
    const loanwords = `${LOANWORDS.all} ${LOANWORDS[language] ?? ''}`.split(' ');
    const listWords = (text) =>
      text
        .replace(PLACEHOLDER, '')
        .toLowerCase()
        .match(/[a-z]+/g) ?? [];
    const untranslatedTexts = flattenTexts(TRANSLATIONS[language]).filter(
      ([key, text]) =>
        text === '' ||
        (text === getEnglishText(key) && listWords(text).some((word) => !loanwords.includes(word))),
    );
    expect(untranslatedTexts).toEqual([]);
  },
);

test.each([
  ['pl', ['1 utwór', '2 utwory', '5 utworów', '21 utworów', '22 utwory']],
  ['ru', ['1 песня', '2 песни', '5 песен', '21 песня', '22 песни']],
])('%s counts 1, 2, 5, 21 and 22 songs in the right forms', (language, expectedTexts) => {
  const { t } = createI18n(language);
  expect([1, 2, 5, 21, 22].map((count) => t('setlists.songCount', { count }))).toEqual(
    expectedTexts,
  );
});
