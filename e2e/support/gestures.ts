import type { Locator } from '@playwright/test';
import { getCdpSession } from './cdp-session.ts';

const MOVE_STEP_COUNT = 12;
const LONG_PRESS_DURATION_MS = 800;

/** Runs one touch gesture on `target`. `getOffsets` returns each finger's offset from its center at `progress`. */
async function runTouchGesture(
  target: Locator,
  getOffsets: (progress: number) => { x: number; y: number }[],
  { holdMs = 0, endHoldMs = 0 } = {},
) {
  // A trial tap waits until the element is visible, stable and not covered.
  await target.tap({ trial: true });
  const page = target.page();
  const box = (await target.boundingBox())!;
  const getTouchPoints = (progress: number) =>
    getOffsets(progress).map(({ x, y }) => ({ x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y }));

  const cdpSession = await getCdpSession(page);
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const touchPoints = getTouchPoints(step / MOVE_STEP_COUNT);
    await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await page.waitForTimeout(endHoldMs);
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Touches the center of `target`, waits `holdMs`, moves by `deltaX` and `deltaY`, waits `endHoldMs` and releases. */
export function dragElement(target: Locator, { deltaX = 0, deltaY = 0, holdMs = 0, endHoldMs = 0 }) {
  return runTouchGesture(target, (progress) => [{ x: deltaX * progress, y: deltaY * progress }], {
    holdMs,
    endHoldMs,
  });
}

/** Moves two fingers, side by side, from `startDistance` to `endDistance` pixels apart. */
export function pinchElement(
  target: Locator,
  { startDistance, endDistance }: { startDistance: number; endDistance: number },
) {
  return runTouchGesture(target, (progress) => {
    const distance = startDistance + (endDistance - startDistance) * progress;
    return [
      { x: -distance / 2, y: 0 },
      { x: distance / 2, y: 0 },
    ];
  });
}

export function swipeElement(target: Locator, direction: 'left' | 'right') {
  const distance = target.page().viewportSize()!.width * 0.45;
  return dragElement(target, { deltaX: direction === 'left' ? -distance : distance });
}

export function longPressElement(target: Locator) {
  return dragElement(target, { holdMs: LONG_PRESS_DURATION_MS });
}
