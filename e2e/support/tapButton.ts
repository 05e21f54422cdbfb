import type { Page } from '@playwright/test';

/** Taps the last button with this exact or matching name, which is the one in the top sheet. */
export function tapButton(page: Page, name: string | RegExp, options?: { timeout: number }) {
  return page.getByRole('button', { name, exact: true }).last().click(options);
}
