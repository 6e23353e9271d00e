const LIST_SELECTOR = '[data-testid="reorderable-list"]';

/** In a browser, the list's gesture detector sets `touch-action: none`, which stops touch scrolling. */
export function restoreReorderableListScroll(): void {
  const style = document.createElement('style');
  style.textContent = `${LIST_SELECTOR} { touch-action: pan-y !important } [data-testid="drag-handle"] { touch-action: none }`;
  document.head.append(style);

  function preventScrollDuringDrag(event: TouchEvent): void {
    const list = event.target instanceof Element && event.target.closest(LIST_SELECTOR);
    if (list && getComputedStyle(list).overflowY === 'hidden') event.preventDefault();
  }
  document.addEventListener('touchmove', preventScrollDuringDrag, { capture: true, passive: false });
}
