import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ToolId } from '@/domain/records';

import type { InputFile, Phone } from './Phone';
import { tapButton } from './tapButton';

/** Opens a tool from the Tools tab, and gives it `files` through the document picker. */
export async function openPdfTool(
  { page, phone, t }: { page: Page; phone: Phone; t: TFunction },
  toolId: ToolId,
  files: InputFile[],
): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.pdfTools') }).click();
  await tapButton(page, t(`tools.${toolId}.title`));
  await tapButton(page, new RegExp(t('source.document.subtitle')));
  await phone.answerPicker(files);
}
