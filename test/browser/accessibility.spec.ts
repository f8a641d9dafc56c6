import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/app';
import { visitAllScreens } from './support/visitAllScreens';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation on any screen in the ${colorScheme} theme`, async ({ page }) => {
    const problems = [];
    await page.emulateMedia({ colorScheme });
    await visitAllScreens(page, 'en', async (screenName) => {
      // Legacy mode analyses in this page. The default opens a second page to merge frames.
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      problems.push(...violations.map(({ id, nodes }) => `${screenName} ${id}: ${nodes[0].html}`));
    });
    expect(problems).toEqual([]);
  });
}
