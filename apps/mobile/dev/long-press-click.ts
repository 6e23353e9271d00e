/** React Native Web's default `delayLongPress`. */
const LONG_PRESS_DURATION_MS = 450;

/**
 * A browser ends a long press with a click on whatever is then under the finger, such as the backdrop of the
 * menu that the press opened. A phone sends a touch only to the view where it began.
 */
export function preventClickAfterLongPress(): void {
  let touchStartTime = 0;
  document.addEventListener('touchstart', (event) => {
    touchStartTime = event.timeStamp;
  });
  document.addEventListener('touchend', (event) => {
    const touch = event.changedTouches.item(0);
    if (!touch || !event.cancelable || event.timeStamp - touchStartTime < LONG_PRESS_DURATION_MS) return;
    if (document.elementFromPoint(touch.clientX, touch.clientY) !== event.target) event.preventDefault();
  });
}
