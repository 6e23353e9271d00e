import type { Page } from '@playwright/test';

// The preview's SQLite runs in a web worker, so replacing `postMessage` affects every statement.
// A fault lasts until the app restarts.

export async function failDatabaseStatements(page: Page, errorMessage: string) {
  await page.evaluate((message) => {
    Worker.prototype.postMessage = () => {
      throw new Error(message);
    };
  }, errorMessage);
}

/** Makes every further statement stay pending. */
export async function blockDatabaseStatements(page: Page) {
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
}

/** Unlike the faults above, this one begins with the next start of the app. */
export async function failTableReadsAfterRestart(page: Page, tableName: string) {
  await page.addInitScript((name) => {
    const selectPattern = new RegExp(`select .* from \\W*${name}\\W`);
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (selectPattern.test(JSON.stringify(message))) throw new Error('disk I/O error');
      postMessage.call(this, message);
    };
  }, tableName);
}
