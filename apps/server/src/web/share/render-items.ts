import { setImmediate } from 'node:timers/promises';

import { resolveItemKey, type HeadingItem } from '@setlist/protocol';
import { chunk } from 'es-toolkit';

import type { Executor } from '../../database/database.ts';
import type { ShareLinkAccess } from '../../setlists/share-link-access.ts';
import { getAnchor } from './guest-view.ts';
import type { ShareContext } from './share-context.ts';
import { findListedSongs, findSharedSongs } from './share-queries.ts';
import { renderListedSong, renderRemovedSong, renderSharedSong, type RenderedSong } from './song-article.ts';

// A sheet's cost is its length plus that of its HTML, in characters. A sheet of 1,800 characters costs about 10,000.

/** Past this cost, the later songs of a page have a link in place of their sheet. */
const MAX_PAGE_COST = 6_000_000;
/** Each multiple of this cost counts as one more request towards the rate limit. */
const COST_PER_REQUEST = 500_000;
const ITEMS_PER_QUERY = 25;

export type RenderedItem = RenderedSong | HeadingItem;

export interface RenderedItems {
  items: RenderedItem[];
  /** The latest change to the setlist or to a sheet that is shown. */
  updatedAt: number;
}

/**
 * Renders the items of a shared setlist. Anyone with the link can ask for it, so the work is bounded: sheets are
 * loaded a few at a time, other requests run between two of them, and `countRequests` may throw to end it.
 */
export async function renderItems(
  executor: Executor,
  { setlist, listedSongIds, sheetSongIds }: ShareLinkAccess,
  context: ShareContext,
  countRequests: (count: number) => Promise<void>,
): Promise<RenderedItems> {
  const listedSongs = await findListedSongs(executor, [...listedSongIds]);
  const listedSongsById = new Map(listedSongs.map((song) => [song.id, song]));
  const firstIndex = setlist.items.findIndex((item) => getAnchor(item) === context.view.firstAnchor);
  const items: RenderedItem[] = [];
  let { updatedAt } = setlist;
  let position = 0;
  let cost = 0;

  async function addCost(addedCost: number): Promise<void> {
    const requestCount =
      Math.floor((cost + addedCost) / COST_PER_REQUEST) - Math.floor(cost / COST_PER_REQUEST);
    cost += addedCost;
    await (requestCount > 0 ? countRequests(requestCount) : setImmediate());
  }

  for (const entries of chunk([...setlist.items.entries()], ITEMS_PER_QUERY)) {
    const songIds = entries.flatMap(([index, item]) =>
      item.kind === 'song' && index >= firstIndex && sheetSongIds.has(item.songId) ? item.songId : [],
    );
    const sharedSongs =
      cost < MAX_PAGE_COST && songIds.length > 0 ? await findSharedSongs(executor, songIds) : [];

    for (const [index, item] of entries) {
      if (item.kind === 'heading') {
        items.push(item);
        continue;
      }
      const sharedSong = sharedSongs.find(({ id }) => id === item.songId);
      const listedSong = listedSongsById.get(item.songId);
      const song = sharedSong ?? listedSong;
      const numberedItem = {
        item: song ? resolveItemKey(item, song, setlist.date) : item,
        position: ++position,
      };
      if (sharedSong && index >= firstIndex && cost < MAX_PAGE_COST) {
        const renderedSong = renderSharedSong(context, numberedItem, sharedSong);
        items.push(renderedSong);
        updatedAt = Math.max(updatedAt, sharedSong.updatedAt);
        await addCost(sharedSong.body.length + renderedSong.article.markup.length);
      } else if (listedSong) {
        items.push(renderListedSong(context, numberedItem, listedSong, sheetSongIds.has(item.songId)));
      } else {
        items.push(renderRemovedSong(context, numberedItem));
      }
    }
  }
  return { items, updatedAt };
}
