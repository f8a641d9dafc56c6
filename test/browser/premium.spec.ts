import { expect, getButton, openApp, setVisibility, test } from './support/app';
import { clickPanelControl } from './support/devPanel';

const query = { panel: '' };

const getAd = (page) => page.getByText('Advertisement');
const getBuyButton = (page) => getButton(page, 'Unlock for $4.99');
const getHeavyHaptics = (page) => page.getByRole('radio', { name: 'Heavy' });
const getLockBadges = (page) => page.getByRole('img', { name: 'Locked' });

test('acceptance check 9: restore purchase', async ({ page }) => {
  await openApp(page, { path: '/unlock' });
  await getBuyButton(page).click();
  await expect(getButton(page, 'Start')).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(getAd(page)).toBeVisible();
  await getButton(page, 'Settings').click();
  await expect(getLockBadges(page).first()).toBeVisible();

  await getButton(page, 'Restore purchase').click();
  await expect(getLockBadges(page)).toHaveCount(0);
  await getHeavyHaptics(page).click();
  await expect(getHeavyHaptics(page)).toBeChecked();
  await getButton(page, 'Back').first().click();
  await expect(getButton(page, 'Start')).toBeVisible();
  await expect(getAd(page)).toHaveCount(0);
});

test.describe('Unlock', () => {
  test('says why it opened, and finishes that action after the purchase', async ({ page }) => {
    await openApp(page, { path: '/settings' });
    await getHeavyHaptics(page).click();
    await expect(page.getByText('Unlock haptics to feel the beat')).toBeVisible();
    await getBuyButton(page).click();
    await expect(getHeavyHaptics(page)).toBeChecked();
  });

  test('abandons the action when closed, even if a purchase follows later', async ({ page }) => {
    await openApp(page, { path: '/settings' });
    await getHeavyHaptics(page).click();
    await getButton(page, 'Close').click();
    await getButton(page, 'Unlock everything').click();
    await getBuyButton(page).click();
    await expect(page.getByText('Premium is active')).toBeVisible();
    await expect(getHeavyHaptics(page)).not.toBeChecked();
  });

  test('reports an unreachable store, and recovers on Try again', async ({ page }) => {
    await openApp(page, { path: '/settings', query });
    await clickPanelControl(page, 'switch', 'Store offline');
    await getButton(page, 'Unlock everything').click();
    await expect(page.getByRole('alert')).toHaveText('Store unavailable, try again');

    await clickPanelControl(page, 'switch', 'Store offline');
    await getButton(page, 'Try again').click();
    await expect(getBuyButton(page)).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('stays open after a cancelled purchase', async ({ page }) => {
    await openApp(page, { path: '/unlock', query });
    await clickPanelControl(page, 'switch', 'Next purchase is cancelled');
    await getBuyButton(page).click();
    await expect(page.getByRole('alert')).toContainText('Purchase cancelled');
    await expect(getBuyButton(page)).toBeEnabled();
  });

  test('says when there is nothing to restore', async ({ page }) => {
    await openApp(page, { path: '/unlock' });
    await getButton(page, 'Restore purchase').click();
    await expect(page.getByRole('alert')).toContainText('No purchase found');
  });

  test('finishes the action when a pending purchase is approved', async ({ page }) => {
    await openApp(page, { path: '/settings', query });
    await clickPanelControl(page, 'switch', 'Next purchase is pending');
    await getHeavyHaptics(page).click();
    await getBuyButton(page).click();
    await expect(page.getByRole('alert')).toContainText('waiting for approval');

    await clickPanelControl(page, 'button', 'Approve the order');
    await expect(getHeavyHaptics(page)).toBeChecked();
  });
});

test.describe('after a refund', () => {
  async function refundPurchase(page) {
    await clickPanelControl(page, 'button', 'Refund');
    await setVisibility(page, 'hidden');
    await setVisibility(page, 'visible');
  }

  test('songs beyond the free limit still load', async ({ page }) => {
    await openApp(page, { path: '/setlists/sample-ceilidh', tier: 'premium', sample: true, query });
    await refundPurchase(page);
    await page.getByText('First Dance').click();
    await expect(getButton(page, 'Edit tempo, 138')).toBeVisible();
    await expect(getAd(page)).toBeVisible();
  });

  test('haptics are off, and a new purchase brings the stored strength back', async ({ page }) => {
    await openApp(page, { path: '/settings', tier: 'premium', query });
    await getHeavyHaptics(page).click();
    await refundPurchase(page);
    await expect(getHeavyHaptics(page)).not.toBeChecked();

    await getButton(page, 'Unlock everything').click();
    await getBuyButton(page).click();
    await expect(getHeavyHaptics(page)).toBeChecked();
  });
});

test.describe('the ad slot', () => {
  const getTabTop = async (page) => (await getButton(page, 'Setlists').boundingBox()).y;

  test('gives its height back when the ad fails', async ({ page }) => {
    await openApp(page, { query });
    await expect(getAd(page)).toBeInViewport();
    const tabTopWithAd = await getTabTop(page);

    await clickPanelControl(page, 'switch', 'Ad fails to load');
    await expect.poll(() => getTabTop(page)).toBeCloseTo(tabTopWithAd + 56, 0);
  });

  test('is empty in the background, and the controls stay in position', async ({ page }) => {
    await openApp(page);
    await getButton(page, 'Start').click();
    const tabTopWithAd = await getTabTop(page);
    await setVisibility(page, 'hidden');
    await expect(getAd(page)).toHaveCount(0);
    expect(await getTabTop(page)).toBe(tabTopWithAd);

    await setVisibility(page, 'visible');
    await expect(getAd(page)).toBeInViewport();
  });
});
