import type { HeadingItem, QueueWindow, SessionPosition } from '@setlist/protocol';

export interface QueueSong {
  kind: 'song';
  /** The id of the setlist item, or of the song when the source has no items. */
  id: string;
  songId: string;
  /** Null when the song is removed or not on this phone. */
  title: string | null;
  originalKey: string | null;
  semitones: number;
  /** That of the sheet whose key `semitones` counts from. */
  rewriteSemitones?: number;
  note: string | null;
  /** Replaces that of the song. An empty array selects the written order. */
  sectionOrder?: string[] | null;
  hasSegue?: boolean;
  /** The song is deleted or no longer shared, as opposed to not downloaded yet. */
  isRemoved?: boolean;
  /** A request is in the queue only while it is on screen. */
  isRequest?: boolean;
}

/** Consecutive headings, such as "Break" and "Set 2", which share one page. `id` is that of the first. */
export interface QueueHeadings {
  kind: 'headings';
  id: string;
  headings: HeadingItem[];
}

export type QueueItem = QueueSong | QueueHeadings;
export type Direction = 1 | -1;

export function buildQueueSong(songId: string, fields: Partial<QueueSong>): QueueSong {
  return {
    kind: 'song',
    id: songId,
    songId,
    title: null,
    originalKey: null,
    semitones: 0,
    note: null,
    ...fields,
  };
}

export function buildRequest(songId: string, fields: Partial<QueueSong> = {}): QueueSong {
  return buildQueueSong(songId, { ...fields, id: `request:${songId}`, isRequest: true });
}

export function isRequest(item: QueueItem): boolean {
  return item.kind === 'song' && item.isRequest === true;
}

export function groupHeadings(elements: readonly (QueueSong | HeadingItem)[]): QueueItem[] {
  const items: QueueItem[] = [];
  for (const element of elements) {
    const lastItem = items.at(-1);
    if (element.kind === 'song') items.push(element);
    else if (lastItem?.kind === 'headings') lastItem.headings.push(element);
    else items.push({ kind: 'headings', id: element.id, headings: [element] });
  }
  return items;
}

/** Returns the ids that a position such as "3/12" counts: no heading and no request. */
export function listCountedIds(items: readonly QueueItem[]): string[] {
  return items.filter((item) => item.kind === 'song' && !item.isRequest).map(({ id }) => id);
}

function findSongItem(items: readonly QueueItem[], songId: string): QueueSong | undefined {
  return items.filter((item) => item.kind === 'song').find((item) => item.songId === songId);
}

/** Returns the first item of `songId` at or after `currentItem`, or else its first item. Requests are ignored. */
export function findUpcomingSongItem(
  items: readonly QueueItem[],
  currentItem: QueueItem,
  songId: string,
): QueueSong | undefined {
  const searchedItems = [...items.slice(items.indexOf(currentItem)), ...items];
  return findSongItem(
    searchedItems.filter((item) => !isRequest(item)),
    songId,
  );
}

/** Returns the item of `position`, else another item with its song, else a request for that song. */
export function resolvePosition(
  items: readonly QueueItem[],
  { itemId, songId }: Pick<SessionPosition, 'itemId' | 'songId'>,
): QueueItem | undefined {
  const item = items.find((candidate) =>
    candidate.kind === 'song' ? candidate.id === itemId : candidate.headings.some(({ id }) => id === itemId),
  );
  if (item || songId === null) return item;
  const songItem = findSongItem(items, songId);
  return itemId !== null && songItem ? songItem : buildRequest(songId, songItem);
}

/** Returns `items` in the order that they have in `previousItems`. New ones come last. */
export function preserveOrder(items: readonly QueueItem[], previousItems: readonly QueueItem[]): QueueItem[] {
  const indexesById = new Map(previousItems.map(({ id }, index) => [id, index]));
  const getIndex = ({ id }: QueueItem): number => indexesById.get(id) ?? previousItems.length;
  return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}

/** Returns `items` with those of `itemIds` in that order, from `startIndex`. The others keep their relative order. */
export function applyQueueWindow(
  items: readonly QueueItem[],
  { startIndex, itemIds }: QueueWindow,
): QueueItem[] {
  const windowIds = new Set(itemIds);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const windowItems = [...windowIds].flatMap((id) => itemsById.get(id) ?? []);
  const otherItems = items.filter(({ id }) => !windowIds.has(id));
  return [...otherItems.slice(0, startIndex), ...windowItems, ...otherItems.slice(startIndex)];
}
