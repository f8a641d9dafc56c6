import { LANGUAGES } from '@/shared/i18n/languages';

import { expect, getButton, openApp, test } from './support/app';
import { findTextOverflow } from './support/textOverflow';
import { visitAllScreens } from './support/visitAllScreens';
import { SAMPLE_LIBRARY } from '../../dev/sampleLibrary';

const SAMPLE_NAMES = SAMPLE_LIBRARY.map((record) => record.name);

async function listOverflowingTexts(page, language) {
  const problems = [];
  await visitAllScreens(page, language, async (screenName) => {
    const screenProblems = await findTextOverflow(page, SAMPLE_NAMES);
    problems.push(...screenProblems.map((problem) => `${screenName} ${problem}`));
  });
  return problems;
}

test.describe('at 320 px wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const language of LANGUAGES) {
    test(`text fits every screen in ${language}`, async ({ page }) => {
      expect(await listOverflowingTexts(page, language)).toEqual([]);
    });
  }

  test('the overflow check reports a label that is too long for its button', async ({ page }) => {
    const longWord = 'W'.repeat(30);
    await openApp(page);
    await getButton(page, 'Start')
      .getByText('Start')
      .evaluate((label, text) => (label.textContent = text), longWord);
    expect(await findTextOverflow(page, [])).toEqual([`broken word: ${longWord}`]);
  });
});

test('text fits every screen at 200% text size', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  expect(await listOverflowingTexts(page, 'en')).toEqual([]);
  await expect(page.getByText('4 songs', { exact: true })).toHaveCSS('font-size', '32px');
});
