const LOCK_NAME = 'preview-database';

function showWaitingDialog(): HTMLDialogElement {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.style.font = '16px/1.5 sans-serif';
  dialog.textContent =
    'The preview is open in another tab. Close that tab, or use another browser profile for a second user.';
  dialog.showModal();
  return dialog;
}

/** Resolves when this is the preview's only tab, because the browser's SQLite opens in one tab at a time. */
export async function acquireSingleTabLock(): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  const dialog = held.some((lock) => lock.name === LOCK_NAME) ? showWaitingDialog() : undefined;
  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // A promise that never settles holds the lock until the tab closes.
      return new Promise(() => {});
    });
  });
  dialog?.remove();
}
