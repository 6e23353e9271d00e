import type { Page } from '@playwright/test';
import { API_PATHS, buildDocumentId } from '@setlist/protocol';

/** Removes `songId` from the device's document queries, as if its download were still pending. */
export async function blockSongDownload(page: Page, songId: string) {
  await page.route(`**${API_PATHS.documentQuery}`, (route) => {
    const query = route.request().postDataJSON();
    const documentIds = query.documentIds.filter((id: string) => id !== buildDocumentId('song', songId));
    return route.continue({ postData: { ...query, documentIds } });
  });
}
