import type { Page } from '@playwright/test';

/** The centre of a sortable grid's drag handle. `number` is 1-based. */
export async function getHandleCenter(page: Page, number: number) {
  const handle = page.getByTestId(`drag-handle-${number}`);
  // The trial waits until the handle has stopped moving.
  await handle.click({ trial: true });
  const box = await handle.boundingBox();
  if (!box) throw new Error(`drag handle ${number} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
