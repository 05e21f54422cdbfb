import { expect, test } from './support';

test('a wide window shows the app at phone width beside the dev panel', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  const app = page.getByTitle('Form Naap').contentFrame().locator('#root');
  await expect(app).toContainText(/\S/);
  expect(await app.evaluate(() => innerWidth)).toBe(390);
  await expect(page.getByRole('heading', { name: 'Dev panel' })).toBeVisible();
});

test('F2 opens the dev panel in a phone-sized window', async ({ page, phone }) => {
  await phone.openApp();
  await page.keyboard.press('F2');

  await expect(page.getByRole('dialog', { name: 'Dev panel' })).toBeVisible();
});

test('a private file outlives a restart', async ({ phone }) => {
  await phone.openApp();
  await phone.writePrivateFile('files/फ़ोटो 100%.jpg', Buffer.from('content'));
  await phone.restartApp();

  const [file] = await phone.listPrivateFiles();
  expect(file.path).toBe('files/फ़ोटो 100%.jpg');
  expect(String(await phone.readBytes(file.uri))).toBe('content');
});
