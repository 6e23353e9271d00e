import { parseField } from './draft/declared-fields.ts';
import { ensureTitle } from './draft/song-draft.ts';
import { parseHtml } from './readers/markup.ts';
import { readCifraClub } from './readers/pages/cifra-club.ts';
import { readGenericPage, readPageNames } from './readers/pages/generic-page.ts';
import type { PageContent } from './readers/pages/page-text.ts';
import { readUltimateGuitar } from './readers/pages/ultimate-guitar.ts';
import { readSongText } from './readers/text.ts';
import type { SongDraft } from './types.ts';

/** Finds the sheets of a page. A site is recognized by its markup, so its other domains and saved copies work. */
export function findPageSheets(html: string, url: string): PageContent[] {
  const page = parseHtml(html, url);
  const pageFields = { ...readPageNames(page), ...parseField('url', url) };
  const ultimateGuitar = readUltimateGuitar(page);
  const genericPage = readGenericPage(page);
  return readCifraClub(page).flatMap((cifraClub) => {
    const sheet = [cifraClub, ultimateGuitar, genericPage].find((content) => content.sheetText.trim() !== '');
    if (!sheet) return [];
    return { fields: { ...pageFields, ...sheet.fields, ...cifraClub.fields }, sheetText: sheet.sheetText };
  });
}

export function readPageSheet({ fields, sheetText }: PageContent, url: string): SongDraft {
  const urlPath = url.replace(/\/?(?:[?#].*)?$/, '');
  return ensureTitle(readSongText(sheetText, { fileName: url, fields }), urlPath);
}

/**
 * Reads the first sheet of a web page, or returns undefined if it has none. `html` is only parsed, never run.
 *
 * @throws ImportError with code `tooLarge`, `bodyTooLong` or `damaged`.
 */
export function importSongPage({ url, html }: { url: string; html: string }): SongDraft | undefined {
  const [sheet] = findPageSheets(html, url);
  return sheet && readPageSheet(sheet, url);
}
