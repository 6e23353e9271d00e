import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { zipSync } from 'fflate';

export function buildFile(name: string, content: string | Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

type TestFile = ReturnType<typeof buildFile>;

export function buildZipFile(name: string, contentsByPath: Record<string, string | Uint8Array>) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [path, Buffer.from(content)]);
  return buildFile(name, zipSync(Object.fromEntries(entries)));
}

/** Taps `button`, and picks `files`, or the file at that path, in the file chooser that it opens. */
export async function pickFiles(button: Locator, files: TestFile[] | string) {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.tap()]);
  await fileChooser.setFiles(files);
}

/** Waits until the selected rows of the review are `expectedTitles`, from top to bottom. */
export async function expectSelectedSongs(page: Page, expectedTitles: string[]) {
  const listTitles = () =>
    page
      .getByRole('checkbox', { checked: true })
      .evaluateAll((checkboxes) =>
        checkboxes
          .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
          .map((checkbox) => checkbox.ariaLabel),
      );
  await expect.poll(listTitles).toEqual(expectedTitles);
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

/** Shares `file` with the running app, as another app would. */
export async function shareFile(page: Page, { name, buffer }: TestFile) {
  const dataTransfer = await page.evaluateHandle(
    ({ fileName, bytes }) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], fileName));
      return transfer;
    },
    { fileName: name, bytes: [...buffer] },
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

/** Makes every further read of a picked file named `fileName` reject. */
export async function failFileRead(page: Page, fileName: string) {
  await page.evaluate((failingName) => {
    File.prototype.arrayBuffer = function () {
      return this.name === failingName
        ? Promise.reject(new Error('NotFoundError'))
        : Blob.prototype.arrayBuffer.call(this);
    };
  }, fileName);
}

/** Makes every further read of a picked file named `fileName` stay pending. */
export async function blockFileRead(page: Page, fileName: string) {
  await page.evaluate((blockedName) => {
    File.prototype.arrayBuffer = function () {
      return this.name === blockedName ? new Promise(() => undefined) : Blob.prototype.arrayBuffer.call(this);
    };
  }, fileName);
}
