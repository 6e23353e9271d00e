import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

export function buildFile(name: string, content: string | Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

type TestFile = ReturnType<typeof buildFile>;

export function buildZipFile(name: string, textsByPath: Record<string, string>) {
  const entries = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
  return buildFile(name, zipSync(Object.fromEntries(entries)));
}

/** Taps `button`, and picks `files`, or the file at that path, in the file chooser that it opens. */
export async function pickFiles(button: Locator, files: TestFile[] | string) {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.tap()]);
  await fileChooser.setFiles(files);
}

/** Taps `button`, and returns the file that it hands to the share sheet. */
export async function receiveSharedFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.tap()]);
  return buildFile(download.suggestedFilename(), await readFile(await download.path()));
}

/** Shares `text` with the running app, as another app would. */
export async function shareText(page: Page, text: string) {
  const dataTransfer = await page.evaluateHandle((sharedText) => {
    const transfer = new DataTransfer();
    transfer.setData('text/plain', sharedText);
    return transfer;
  }, text);
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

/** Makes every further read of a picked file named `fileName` stay pending. */
export async function blockFileRead(page: Page, fileName: string) {
  await page.evaluate((blockedName) => {
    File.prototype.arrayBuffer = function () {
      return this.name === blockedName ? new Promise(() => undefined) : Blob.prototype.arrayBuffer.call(this);
    };
  }, fileName);
}
