import { expect, test } from 'vitest';

import { resolveDeviceLanguage } from './languages';

test.each([
  [['pt-PT'], 'pt'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['sv-SE', 'de-AT', 'en-GB'], 'de'],
  [['sv-SE'], 'en'],
  [[], 'en'],
])('the device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(resolveDeviceLanguage(languageTags)).toBe(expectedLanguage);
});
