import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const LONG_PRESS_DURATION_MS = 600;
const MOVE_STEP_COUNT = 4;

/** `xFraction` and `yFraction` are 0 at the top left corner of `locator` and 1 at the opposite one. */
export async function getPoint(locator: Locator, xFraction = 0.5, yFraction = 0.5): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

/** Sends touch events through Chromium's input pipeline, so the page can also scroll. */
export async function startTouch(page: Page, startPoint: Point) {
  const session = await page.context().newCDPSession(page);
  let currentPoint = startPoint;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [startPoint] });
  return {
    async moveTo(endPoint: Point) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const x = currentPoint.x + ((endPoint.x - currentPoint.x) * step) / MOVE_STEP_COUNT;
        const y = currentPoint.y + ((endPoint.y - currentPoint.y) * step) / MOVE_STEP_COUNT;
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [{ x, y }],
        });
      }
      currentPoint = endPoint;
    },
    async endTouch() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function startLongPress(page: Page, point: Point) {
  const touch = await startTouch(page, point);
  // A timer in the page fires after the gesture's own timer, even if the page is busy.
  await page.evaluate(
    (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    LONG_PRESS_DURATION_MS,
  );
  return touch;
}

export async function dragWithLongPress(page: Page, startPoint: Point, endPoint: Point) {
  const touch = await startLongPress(page, startPoint);
  await touch.moveTo(endPoint);
  await touch.endTouch();
}
