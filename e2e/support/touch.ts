import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 12;
const PINCH_START_RADIUS_PX = 40;

async function moveFingers(page: Page, fingers: { from: Point; to: Point }[], holdMs: number) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove', fraction: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    });
  await sendTouch('touchStart', 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) await sendTouch('touchMove', step / STEP_COUNT);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** `holdMs` is the long press before the finger moves. */
export function dragTouch(page: Page, from: Point, to: Point, { holdMs = 0 } = {}): Promise<void> {
  return moveFingers(page, [{ from, to }], holdMs);
}

/** Multiplies the distance between two fingers by `scale`. */
export function pinchTouch(page: Page, center: Point, scale: number): Promise<void> {
  const fingers = [-PINCH_START_RADIUS_PX, PINCH_START_RADIUS_PX].map((offset) => ({
    from: { x: center.x + offset, y: center.y },
    to: { x: center.x + offset * scale, y: center.y },
  }));
  return moveFingers(page, fingers, 0);
}
