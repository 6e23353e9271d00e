import type { Page } from '@playwright/test';
import { API_PATHS, buildDocumentId, type ErrorCode, type RejectionCode } from '@setlist/protocol';

/** Answers the next request to `apiPath` with `code`, for an error that is slow to cause on the server. */
export async function failNextRequest(page: Page, apiPath: string, code: ErrorCode) {
  const response = { status: 400, json: { code, error: code } };
  await page.route(`**${apiPath}`, (route) => route.fulfill(response), { times: 1 });
}

/** Makes every further request to `apiPath` stay pending. */
export async function blockRequests(page: Page, apiPath: string) {
  await page.route(`**${apiPath}`, () => undefined);
}

/** Answers every further mutation with `rejection`, without sending it to the server. */
export async function rejectMutations(page: Page, rejection: RejectionCode) {
  await page.route(`**${API_PATHS.mutations}`, (route) => {
    const { mutations }: { mutations: { id: string }[] } = route.request().postDataJSON();
    const results = mutations.map(({ id }) => ({ mutationId: id, rejection, documentIds: [] }));
    return route.fulfill({ json: { results } });
  });
}

/** Removes `songId` from the device's document queries, as if its download were still pending. */
export async function blockSongDownload(page: Page, songId: string) {
  await page.route(`**${API_PATHS.documentQuery}`, (route) => {
    const query = route.request().postDataJSON();
    const documentIds = query.documentIds.filter((id: string) => id !== buildDocumentId('song', songId));
    return route.continue({ postData: { ...query, documentIds } });
  });
}
