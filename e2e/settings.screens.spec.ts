import { describeEachVariant, expect, test } from './support';

describeEachVariant(() => {
  test('shows each state of the first run, Settings and ads', async ({ page, phone, t }) => {
    const pressButton = (name: string) => page.getByRole('button', { name }).click();
    await phone.openApp({ isFirstRun: true, switches: { ads: 'dismissed' } });
    await phone.captureScreen('1-first-run');
    await pressButton(t('settings.firstRun.start'));
    await page.getByTestId('ad-slot').evaluate((element) => element.scrollIntoView());
    await phone.captureScreen('2-home-ad');

    await pressButton(t('home.settings'));
    await phone.captureScreen('3-settings');
    await pressButton(t('ads.offer.watch'));
    await expect(page.getByText(t('ads.outcome.dismissed'))).toBeVisible();
    await phone.setSwitches({ isOffline: true });
    await phone.captureScreen('4-dismissed-then-offline');

    await phone.setSwitches({ isOffline: false, ads: 'slow' });
    await pressButton(t('ads.offer.watch'));
    await phone.captureScreen('5-video-loading');
    await pressButton(t('settings.sources.title'));
    await phone.captureScreen('7-official-sources');
    await phone.pressBack();
    await pressButton(t('settings.privacy.subtitle'));
    await phone.captureScreen('8-privacy');
    await phone.pressBack();

    await expect(page.getByText(t('ads.adFree.title'), { exact: true })).toBeVisible();
    await page
      .getByText(t('settings.disclaimer.title'))
      .evaluate((element) => element.scrollIntoView());
    await phone.captureScreen('6-ad-free');
  });
});
