import { expect, test } from './support';
import { tapButton } from './support/tapButton';

const DAY_MS = 24 * 60 * 60 * 1000;

test('the first run stores the chosen language and does not return', async ({ page, phone }) => {
  await phone.openApp({ isFirstRun: true });
  await expect(page.getByText(/not linked to any government body/)).toBeVisible();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await tapButton(page, 'शुरू करें');
  await expect(page.getByText('हाल की फ़ाइलें')).toBeVisible();
  await phone.restartApp();
  await expect(page.getByText('हाल की फ़ाइलें')).toBeVisible();
});

test('the language and the theme apply at once and survive a restart', async ({
  page,
  phone,
  t,
}) => {
  await phone.openApp();
  await tapButton(page, t('home.settings'));
  await page.getByRole('radio', { name: t('settings.themes.dark') }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(page.getByText('थीम', { exact: true })).toHaveCSS('color', 'rgb(241, 245, 249)');
  await phone.restartApp();
  await expect(page.getByText('हाल की फ़ाइलें')).toHaveCSS('color', 'rgb(241, 245, 249)');
});

test('an official source opens in the browser', async ({ page, phone, t }) => {
  await phone.openApp();
  await tapButton(page, t('home.settings'));
  await page.getByRole('button', { name: t('settings.sources.title') }).click();
  await page.getByRole('link', { name: /ssc\.gov\.in/ }).click();
  expect(await phone.receiveSent()).toMatchObject({
    target: 'browser',
    text: 'https://ssc.gov.in',
  });
});

test('a completed video leaves 24 h without ads', async ({ page, phone, t }) => {
  await phone.openApp();
  await expect(page.getByTestId('ad-slot')).toBeVisible();
  await tapButton(page, t('home.settings'));
  await tapButton(page, t('ads.offer.watch'));
  await expect(page.getByText('24 h left')).toBeVisible();

  await phone.restartApp();
  await page.getByRole('tab', { name: t('tabs.library') }).click();
  await page.getByRole('tab', { name: t('tabs.home') }).click();
  await tapButton(page, t('home.settings'));
  await expect(page.getByText(/^(24 h|23 h 5\d min) left$/)).toBeVisible();
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);
});

test('the ad slot returns when the ad-free time ends', async ({ page, phone, t }) => {
  await page.clock.install();
  await phone.openApp();
  await tapButton(page, t('home.settings'));
  await tapButton(page, t('ads.offer.watch'));
  await expect(page.getByText('24 h left')).toBeVisible();
  await phone.pressBack();
  await page.clock.fastForward(DAY_MS);
  await expect(page.getByTestId('ad-slot')).toBeVisible();
});

test('a lost connection removes the banner and moves no control', async ({ page, phone, t }) => {
  // Home scrolls only on the small phone.
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.openApp();
  const slot = page.getByTestId('ad-slot');
  await expect(slot).toBeVisible();
  await slot.evaluate((element) => element.scrollIntoView());
  const control = page.getByRole('button', { name: t('tools.copyText.title') });
  const expectedBox = await control.boundingBox();
  await phone.setSwitches({ isOffline: true });
  await expect(slot).toHaveCount(0);
  expect(await control.boundingBox()).toEqual(expectedBox);
});
