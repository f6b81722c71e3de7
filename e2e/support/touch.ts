import type { Locator } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** Short enough that a drag passes over every row on its way, as a finger does. */
const STEP_PX = 12;
/** Gesture Handler takes a finger for stopped after 40 ms, which a busy machine must not cause. */
const LONGEST_STEP_MS = 35;

/** Waits until the element has stopped moving and nothing covers it. */
async function centreOf(element: Locator): Promise<Point> {
  await element.click({ trial: true });
  const box = (await element.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/**
 * Puts a finger on the middle of `element`, moves it by `offset` and lifts it. The touches enter
 * through Chromium's own input pipeline, so scrolling and `touch-action` apply as on a phone.
 */
export async function touchDragBy(
  element: Locator,
  offset: Partial<Point>,
  beforeLifting?: () => Promise<unknown>,
): Promise<void> {
  const page = element.page();
  const { x = 0, y = 0 } = offset;
  const start = await centreOf(element);
  const input = await page.context().newCDPSession(page);
  let touchedAt = Date.now();
  const touch = async (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) => {
    touchedAt = Math.min(Date.now(), type === 'touchMove' ? touchedAt + LONGEST_STEP_MS : Infinity);
    await input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: touchedAt / 1000,
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  };

  await touch('touchStart', start);
  const steps = Math.ceil(Math.hypot(x, y) / STEP_PX);
  for (let step = 1; step <= steps; step++) {
    await touch('touchMove', { x: start.x + (x * step) / steps, y: start.y + (y * step) / steps });
  }
  await beforeLifting?.();
  await touch('touchEnd');
  await input.detach();
}

/** Drags `element` by touch to the height of `target`, such as one row's grip to another's. */
export async function touchDragTo(element: Locator, target: Locator): Promise<void> {
  const to = await centreOf(target);
  const from = await centreOf(element);
  await touchDragBy(element, { y: to.y - from.y });
}
