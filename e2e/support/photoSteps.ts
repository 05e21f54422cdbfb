import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { dragTouch } from './touch';
import { tapButton } from './tapButton';

export async function openPhotoTool(page: Page, t: TFunction): Promise<void> {
  await tapButton(page, new RegExp(t('tools.photo.title')));
}

export async function choosePreset(page: Page, label: string): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(label) }).click();
}

/** Answer the picker afterwards. */
export async function openPhotoPicker(page: Page, t: TFunction, picker: 'camera' | 'gallery') {
  await tapButton(page, t('photo.choosePhoto'));
  await tapButton(page, new RegExp(t(`source.${picker}.subtitle`)));
}

export async function fillCustomSize(
  page: Page,
  t: TFunction,
  unit: 'px' | 'cm' | 'mm',
  fields: Partial<Record<'width' | 'height' | 'minimum' | 'maximum' | 'dpi', string>>,
): Promise<void> {
  await page.getByRole('radio', { name: unit, exact: true }).click();
  for (const field of Object.keys(fields) as (keyof typeof fields)[]) {
    const label = t(`photo.custom.${field}`, { unit });
    await page.getByLabel(label, { exact: true }).fill(fields[field] ?? '');
  }
}

/** Draws a V on the signature pad. */
export async function drawStrokes(page: Page, t: TFunction): Promise<void> {
  const pad = page.getByRole('img', { name: t('signaturePad.label') });
  await pad.hover();
  const { x, y } = (await pad.boundingBox())!;
  await dragTouch(page, { x: x + 40, y: y + 30 }, { x: x + 130, y: y + 110 });
  await dragTouch(page, { x: x + 130, y: y + 110 }, { x: x + 280, y: y + 30 });
}
