import type { Frame, Page } from '@playwright/test';

/** Roughly a low-end phone against a desktop core. */
const CPU_SLOWDOWN = 4;

/** Slows the app, and the engine page, which has its own process. Call before the first job. */
export async function throttleCpu(page: Page): Promise<void> {
  async function throttleTarget(target: Page | Frame) {
    const session = await page.context().newCDPSession(target);
    await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
  }
  page.on('framenavigated', async (frame) => {
    if (frame.url() === 'about:srcdoc') await throttleTarget(frame);
  });
  await throttleTarget(page);
}
