import { describeEachVariant, test } from './support';
import { createPhotoFile } from './support/inputFiles';
import { buildProfile, keyProfiles, seedLibrary } from './support/seedLibrary';

const LONG_NAME = 'Venkata Satya Lakshmi Narasimha Murthy G';

describeEachVariant(() => {
  test('shows each state of Profiles with one profile', async ({ page, phone, t }) => {
    await phone.openApp();
    await page.getByLabel(t('home.profileChip', { name: t('common.defaultProfileName') })).click();
    await phone.captureScreen('1-single');
    await page.getByRole('button', { name: t('profiles.add') }).click();
    await page.getByLabel(t('profiles.name')).fill(t('common.defaultProfileName'));
    await page.getByRole('button', { name: t('profiles.addAndSwitch'), exact: true }).click();
    await phone.captureScreen('2-name-taken');
  });

  test('shows each state of Profiles with many profiles', async ({ page, phone, t }) => {
    const names = ['Ravi', 'Imran Khan', 'S.Devi', 'Gurpreet', 'Asha', 'सुनीता यादव', LONG_NAME];
    const profiles = names.map(buildProfile);
    await phone.openApp({ records: keyProfiles(profiles) });
    const overrides = { profileId: profiles[names.indexOf(LONG_NAME)].id };
    await seedLibrary(page, phone, [{ ...(await createPhotoFile('photo.jpg')), overrides }]);
    await page.getByLabel(t('home.profileChip', { name: t('common.defaultProfileName') })).click();
    await phone.captureScreen('3-list');
    await page.getByLabel(t('profiles.search')).fill('Venkata');
    await page.getByRole('radio', { name: LONG_NAME }).click();
    await phone.captureScreen('4-switched');
    await page.getByLabel(t('home.profileChip', { name: LONG_NAME })).click();
    await page.getByLabel(t('library.optionsFor', { name: LONG_NAME })).click();
    await phone.captureScreen('5-actions');
    await page.getByRole('button', { name: t('common.delete') }).click();
    await phone.captureScreen('6-delete');
  });
});
