import type { Locator } from '@playwright/test';
import { getCdpSession } from './cdp-session.ts';

const MOVE_STEP_COUNT = 12;
const LONG_PRESS_DURATION_MS = 800;

/** Touches the center of `target`, waits `holdMs`, moves by `deltaX` and `deltaY` pixels, and releases. */
export async function dragElement(target: Locator, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
  // A trial tap waits until the element is visible, stable and not covered.
  await target.tap({ trial: true });
  const page = target.page();
  const box = (await target.boundingBox())!;
  const getTouchPoints = (progress: number) => [
    { x: box.x + box.width / 2 + deltaX * progress, y: box.y + box.height / 2 + deltaY * progress },
  ];

  const cdpSession = await getCdpSession(page);
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const touchPoints = getTouchPoints(step / MOVE_STEP_COUNT);
    await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function swipeElement(target: Locator, direction: 'left' | 'right') {
  const distance = target.page().viewportSize()!.width * 0.45;
  return dragElement(target, { deltaX: direction === 'left' ? -distance : distance });
}

export function longPressElement(target: Locator) {
  return dragElement(target, { holdMs: LONG_PRESS_DURATION_MS });
}
