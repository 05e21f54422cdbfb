import sharp from 'sharp';

import { describeEachVariant, expect, test, type InputFile, type Phone } from './support';
import { lockPdfFile } from './support/inputFiles';
import { getTimeAgo, seedLibrary, type LibraryFile } from './support/seedLibrary';
import { tapButton } from './support/tapButton';

const LONG_NAME = 'आय प्रमाण पत्र तहसील सदर ज़िला वाराणसी 2026-27 अंतिम प्रति.pdf';

async function resizePhoto({ bytes }: InputFile, width: number, height: number) {
  return sharp(bytes).resize(width, height).jpeg().toBuffer();
}

async function createFiles(phone: Phone): Promise<LibraryFile[]> {
  const cover = await phone.createSample('marksheet.jpg');
  const notice = await phone.createSample('notice.pdf');
  const pdf = { ...(await phone.createSample('marksheet.pdf')), cover };
  const photo = await resizePhoto(await phone.createSample('portrait.jpg'), 413, 531);
  const signature = await resizePhoto(await phone.createSample('signature.jpg'), 400, 200);
  const savedAgo = (age: { days?: number; minutes?: number }) => ({ createdAt: getTimeAgo(age) });
  return [
    { ...pdf, name: 'Marksheet_class_10.pdf', overrides: { ...savedAgo({}), pageCount: 2 } },
    { name: 'photo.jpg', bytes: photo, overrides: savedAgo({ minutes: 2 }) },
    { name: 'signature.jpg', bytes: signature, overrides: savedAgo({ minutes: 30 }) },
    { ...pdf, name: LONG_NAME, overrides: savedAgo({ days: 3 }) },
    {
      ...(await lockPdfFile(notice, 'abcd')),
      name: 'Declaration.pdf',
      overrides: { ...savedAgo({ days: 400 }), isLocked: true },
    },
    { name: 'Old_photo.jpg', bytes: photo, overrides: { deletedAt: getTimeAgo({ days: 5 }) } },
  ];
}

describeEachVariant(() => {
  test('shows each state of the Library', async ({ page, phone, t }) => {
    const press = (name: string) => tapButton(page, name);
    const openRow = (name: string) => page.getByRole('button', { name }).first().click();
    const openLibrary = () => page.getByRole('tab', { name: t('tabs.library') }).click();

    await phone.openApp();
    await openLibrary();
    await phone.captureScreen('01-empty');
    await press(t('library.trash.title'));
    await phone.captureScreen('02-trash-empty');

    await seedLibrary(page, phone, await createFiles(phone));
    await phone.captureScreen('03-home');
    await openLibrary();
    await phone.captureScreen('04-list');
    await page.getByLabel(t('library.search')).fill('xyz');
    await phone.captureScreen('05-no-match');
    await press(t('library.noMatch.action'));

    await press(t('library.select'));
    await page.getByRole('checkbox', { name: 'photo.jpg' }).click();
    await page.getByRole('checkbox', { name: 'signature.jpg' }).click();
    await phone.captureScreen('06-selection');
    await phone.pressBack();

    await press(t('library.optionsFor', { name: LONG_NAME }));
    await phone.captureScreen('07-actions');
    await press(t('common.delete'));
    await phone.captureScreen('08-undo');
    await press(t('library.trash.title'));
    await phone.captureScreen('09-trash');
    await press(t('library.trash.purge'));
    await phone.captureScreen('10-purge');
    await press(t('common.cancel'));
    await phone.pressBack();

    await openRow('Marksheet_class_10.pdf');
    await expect(
      page.getByRole('img', { name: t('common.pageOf', { number: 1, total: 2 }) }),
    ).toBeVisible();
    await phone.captureScreen('11-viewer');
    await phone.pressBack();
    await openRow('Declaration.pdf');
    await press(t('common.cancel'));
    await phone.captureScreen('12-locked');
  });
});
