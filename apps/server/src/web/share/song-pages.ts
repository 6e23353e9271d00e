import { getRotatedSize, type SongPage } from '@setlist/protocol';

import { html, type Html } from '../html.ts';
import type { ShareContext } from './share-context.ts';
import type { SharedSong } from './share-queries.ts';

/** The first pages of a song load at once, so that they stay when the signal goes. A whole book loads as it is read. */
const EAGER_PAGE_COUNT = 8;

function renderPage(context: ShareContext, song: SharedSong, page: SongPage, pageIndex: number): Html {
  const { messages } = context;
  if (!song.uploadedHashes.includes(page.hash))
    return html`<p class="banner missing-page">${messages.labels.missingPage}</p>`;
  const { width, height } = getRotatedSize(page);
  // The policy forbids a style attribute, so an empty SVG gives the figure its aspect ratio.
  return html`<figure class="scan">
    <svg viewBox="0 0 ${width} ${height}" aria-hidden="true"></svg>
    <div>
      <img
        class="rotation-${page.rotation}"
        src="${context.buildImageUrl({ songId: song.id, hash: page.hash })}"
        alt="${messages.formatPageName(pageIndex + 1, song.title)}"
        loading="${pageIndex < EAGER_PAGE_COUNT ? 'eager' : 'lazy'}"
      />
    </div>
  </figure>`;
}

export function renderSongPages(context: ShareContext, song: SharedSong): Html[] {
  return song.pages.map((page, pageIndex) => renderPage(context, song, page, pageIndex));
}
