import { getRotatedSize, type SongPage } from '@setlist/protocol';

import type { ExportLabels, ExportSong } from '../types.ts';
import { PRINT_HEIGHT, PRINT_WIDTH, escapeHtml, renderText } from './html.ts';

/** In points. A page is a little shorter than the printable area, because print engines round differently. */
const FULL_PAGE_HEIGHT = PRINT_HEIGHT - 16;
/** Leaves room for a song's header with its overline and two lines of notes. */
const FIRST_PAGE_HEIGHT = FULL_PAGE_HEIGHT - 110;

export const PAGE_STYLES = `
.scan { position: relative; margin: 8pt auto 0; overflow: hidden; break-inside: avoid; }
.scan + .scan, .sheet + .scan { break-before: page; }
.scan img { position: absolute; top: 50%; left: 50%; }
.scan-missing { padding: 40pt; border: 0.5pt solid var(--rule); color: var(--muted); text-align: center; }
`;

function formatSize({ width, height }: { width: number; height: number }, scale: number): string {
  return `width: ${(width * scale).toFixed(1)}pt; height: ${(height * scale).toFixed(1)}pt`;
}

function renderPage(page: SongPage, uri: string, maxHeight: number): string {
  const size = getRotatedSize(page);
  const scale = Math.min(PRINT_WIDTH / size.width, maxHeight / size.height);
  const imageStyle = `${formatSize(page, scale)}; transform: translate(-50%, -50%) rotate(${page.rotation}deg)`;
  return `<div class="scan" style="${formatSize(size, scale)}"><img alt="" src="${escapeHtml(uri)}" style="${imageStyle}"></div>`;
}

/** Returns one printed page for each page of `song`. Without a sheet, the first shares its page with the header. */
export function renderPages({ pages, pageUris, body }: ExportSong, labels: ExportLabels): string {
  return pages
    .map((page, index) => {
      const uri = pageUris?.get(page.hash);
      if (!uri) return renderText('p', 'scan scan-missing', labels.missingPage);
      return renderPage(page, uri, index === 0 && body.trim() === '' ? FIRST_PAGE_HEIGHT : FULL_PAGE_HEIGHT);
    })
    .join('');
}
