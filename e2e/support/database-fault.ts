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
