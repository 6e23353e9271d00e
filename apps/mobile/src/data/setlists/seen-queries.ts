import { areSheetsEqual, hashSheet, pickSheet, type Sheet, resolveItemKey } from '@setlist/protocol';
import { and, eq, isNull, notInArray, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { seenSetlists } from '../../database/local-tables.ts';
import { setlistItems, setlists, songs } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import {
  buildSnapshot,
  listChanges,
  setlistSnapshotSchema,
  type CurrentSetlist,
  type SetlistSnapshot,
} from './setlist-changes.ts';

export interface SeenSetlist {
  seenAt: number;
  snapshot: SetlistSnapshot;
}

const CURRENT_TABLES = [setlists, setlistItems, songs];

/** The last hashed sheet of each song, for each open database. */
const hashedSheetsByExecutor = new WeakMap<Executor, Map<string, { sheet: Sheet; hash: string }>>();

/** Every edit of a setlist reads all of its sheets again, and SHA-256 is slow without a JIT compiler. */
function getSheetHash(executor: Executor, songId: string, sheet: Sheet): string {
  const hashedSheets = hashedSheetsByExecutor.get(executor) ?? new Map();
  hashedSheetsByExecutor.set(executor, hashedSheets);
  const previous = hashedSheets.get(songId);
  const hash = previous && areSheetsEqual(previous.sheet, sheet) ? previous.hash : hashSheet(sheet);
  hashedSheets.set(songId, { sheet, hash });
  return hash;
}

async function readCurrentSetlist(
  executor: Executor,
  userId: string,
  setlistId: string,
): Promise<CurrentSetlist> {
  const { title, ownerId, originalKey, writtenCapoFret, rewriteSemitones, rewrites } = songs;
  // A change of the user's own sheet is never reported.
  const body = sql<string>`iif(${ownerId} = ${userId}, '', ${songs.body})`;
  const itemQuery = executor
    .select({
      item: setlistItems.item,
      date: setlistItems.date,
      song: { title, ownerId, body, originalKey, writtenCapoFret, rewriteSemitones, rewrites },
    })
    .from(setlistItems)
    .leftJoin(songs, and(eq(songs.id, setlistItems.songId), isNull(songs.deletedAt)))
    .where(eq(setlistItems.setlistId, setlistId))
    .orderBy(setlistItems.position);
  const editQuery = executor
    .select({ recentEdits: setlists.recentEdits })
    .from(setlists)
    .where(eq(setlists.id, setlistId));
  const [rows, setlist] = await Promise.all([itemQuery, editQuery.get()]);

  const items = rows.map(({ item, date, song }) => {
    if (item.kind === 'heading') return { id: item.id, title: item.title, song: null };
    if (!song) return { id: item.id, title: null, song: null };
    const { keyOverride } = resolveItemKey(item, song, date);
    const isOwn = song.ownerId === userId;
    const sheetHash = isOwn ? '' : getSheetHash(executor, item.songId, pickSheet(song));
    return {
      id: item.id,
      title: song.title,
      song: { isOwn, originalKey: song.originalKey, keyOverride, sheetHash },
    };
  });
  return { items, recentEdits: setlist?.recentEdits ?? [] };
}

/** Returns undefined when the setlist was never opened on this phone. */
async function readSeenSetlist(executor: Executor, setlistId: string): Promise<SeenSetlist | undefined> {
  const row = await executor.select().from(seenSetlists).where(eq(seenSetlists.setlistId, setlistId)).get();
  const snapshot = setlistSnapshotSchema.safeParse(row?.snapshot).data;
  return row && snapshot && { seenAt: row.seenAt, snapshot };
}

/** Also deletes the rows of setlists that are no longer on this phone. */
export async function saveSeenSetlist(
  executor: Executor,
  setlistId: string,
  seen: SeenSetlist,
): Promise<void> {
  await executor
    .insert(seenSetlists)
    .values({ setlistId, ...seen })
    .onConflictDoUpdate({ target: seenSetlists.setlistId, set: seen });
  await executor
    .delete(seenSetlists)
    .where(notInArray(seenSetlists.setlistId, executor.select({ id: setlists.id }).from(setlists)));
}

export function buildCurrentSetlistQuery(setlistId: string): DatabaseQuery<CurrentSetlist> {
  return {
    key: ['currentSetlist', setlistId],
    tables: CURRENT_TABLES,
    read: (executor, userId) => readCurrentSetlist(executor, userId, setlistId),
  };
}

/** Is read once for each visit, so that changes stay marked after they count as seen. A first visit starts from now. */
export function buildLastVisitQuery(setlistId: string): DatabaseQuery<SeenSetlist> {
  return {
    key: ['lastVisit', setlistId],
    tables: [],
    read: async (executor, userId) =>
      (await readSeenSetlist(executor, setlistId)) ?? {
        seenAt: Date.now(),
        snapshot: buildSnapshot(await readCurrentSetlist(executor, userId, setlistId)),
      },
    isDiscardedWhenUnused: true,
  };
}

export function buildChangeCountQuery(setlistId: string): DatabaseQuery<number> {
  return {
    key: ['setlistChangeCount', setlistId],
    tables: [...CURRENT_TABLES, seenSetlists],
    async read(executor, userId) {
      const seen = await readSeenSetlist(executor, setlistId);
      if (!seen) return 0;
      return listChanges(seen.snapshot, await readCurrentSetlist(executor, userId, setlistId), userId).length;
    },
  };
}
