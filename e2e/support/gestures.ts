import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;

/** Drags from the centre of `target` with real touch events, after holding for `holdMs`. */
export async function dragByTouch(target: Locator, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
  await target.tap({ trial: true });
  const page = target.page();
  const box = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (ratio: number) => [
    { x: box.x + box.width / 2 + deltaX * ratio, y: box.y + box.height / 2 + deltaY * ratio },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
    await page.waitForTimeout(FRAME_DURATION_MS);
  }
  await page.waitForTimeout(holdMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function swipeLeft(target: Locator) {
  return dragByTouch(target, { deltaX: -170 });
}
