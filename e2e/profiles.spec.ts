import type { Page } from '@playwright/test';

import { expect, test, type Phone } from './support';
import { createPhotoFile } from './support/inputFiles';
import { buildProfile, keyProfiles, seedLibrary } from './support/seedLibrary';
import { tapButton } from './support/tapButton';

const openProfiles = (page: Page) => page.getByRole('button', { name: /^Profile: / }).click();
const getFileRow = (page: Page) => page.getByRole('button', { name: 'Options for photo.jpg' });

async function addProfile(page: Page, name: string) {
  await openProfiles(page);
  await tapButton(page, 'Add a profile');
  await page.getByLabel('Person’s name').fill(name);
  await tapButton(page, 'Add');
  await expect(page.getByRole('button', { name: `Profile: ${name}` })).toBeVisible();
}

async function compressAndSave(page: Page, phone: Phone, profileName: string) {
  await tapButton(page, 'Compress to KB');
  await page.getByRole('button', { name: 'Gallery' }).click();
  await phone.answerPicker([await createPhotoFile('photo.jpg')]);
  await page.getByRole('radio', { name: '50 KB', exact: true }).click();
  await tapButton(page, 'Run');
  await expect(page.getByText(`Saving for ${profileName}`)).toBeVisible();
  await tapButton(page, 'Save');
  await tapButton(page, 'Done');
}

async function readDownloadDirectories(phone: Phone, fileCount: number) {
  const files = await phone.waitForDownloads(fileCount);
  return files.map((file) => file.path.slice(0, -file.name.length)).sort();
}

async function openWithFileOfAsha(page: Page, phone: Phone) {
  const asha = buildProfile('Asha');
  await phone.openApp({ records: keyProfiles([asha]) });
  const photo = await createPhotoFile('photo.jpg');
  await seedLibrary(page, phone, [{ ...photo, overrides: { profileId: asha.id } }]);
}

async function deleteAsha(page: Page, choice: string) {
  await openProfiles(page);
  await tapButton(page, 'Options for Asha');
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText(/in Downloads stays/)).toBeVisible();
  await tapButton(page, choice);
  await expect(page.getByRole('status')).toHaveText('Deleted Asha');
  await tapButton(page, 'Back');
}

test('A file of the profile Asha is saved to Downloads/Form Naap/Asha', async ({ page, phone }) => {
  await phone.openApp();
  await addProfile(page, 'Asha');
  await compressAndSave(page, phone, 'Asha');
  expect(await readDownloadDirectories(phone, 1)).toEqual(['Form Naap/Asha/']);
});

test('A new profile does not get the directory of a deleted one', async ({ page, phone }) => {
  await phone.openApp();
  await addProfile(page, 'Asha');
  await compressAndSave(page, phone, 'Asha');
  await deleteAsha(page, 'Delete the files for good');
  await addProfile(page, '../Asha');
  await compressAndSave(page, phone, '../Asha');
  expect(await readDownloadDirectories(phone, 2)).toEqual([
    'Form Naap/Asha (2)/',
    'Form Naap/Asha/',
  ]);
});

test('Switching shows that profile’s files, also after a restart', async ({ page, phone }) => {
  await openWithFileOfAsha(page, phone);
  await expect(getFileRow(page)).toHaveCount(0);
  await openProfiles(page);
  await page.getByRole('radio', { name: 'Asha' }).click();
  await expect(getFileRow(page)).toBeVisible();
  await phone.restartApp();
  await expect(getFileRow(page)).toBeVisible();
});

test('Deleting a profile can move its files to the default profile', async ({ page, phone }) => {
  await openWithFileOfAsha(page, phone);
  await deleteAsha(page, 'Move the files to Me');
  await expect(getFileRow(page)).toBeVisible();
});

test('The default profile can be renamed but not deleted', async ({ page, phone }) => {
  await phone.openApp();
  await openProfiles(page);
  await tapButton(page, 'Options for Me');
  await expect(page.getByText('The main profile can’t be deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByLabel('Person’s name').fill('Ravi');
  await tapButton(page, 'Done');
  await expect(page.getByRole('radio', { name: 'Ravi' })).toBeChecked();
});
