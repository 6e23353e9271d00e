import { buildDocumentId, canShareLinkShowSheets, type BandMember } from '@setlist/protocol';
import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { serverDocuments } from '../../database/sync-tables.ts';
import { bands, setlistItems, setlists, type SetlistRow } from '../../database/view-tables.ts';
import { readServerDocuments } from '../../sync/server-documents.ts';
import type { DatabaseQuery } from '../database-query.ts';

/** A setlist whose link, unless it has expired, shows the sheet of one of the user's songs. */
export interface SongLink {
  setlist: SetlistRow;
  bandName: string | null;
  /** The user has withdrawn their consent in a mutation that the server has not received. */
  isWithdrawalPending: boolean;
}

interface BandLinkState {
  /** Their links may have expired. */
  linkedSetlists: Pick<SetlistRow, 'name' | 'date' | 'shareLink'>[];
  /** The user's consent without the outbox. */
  isAllowedOnServer: boolean;
}

/** Returns the band's members as the server last sent them, since only that consent decides what a link shows. */
async function readServerMembers(executor: Executor, bandId: string): Promise<BandMember[]> {
  const documentId = buildDocumentId('band', bandId);
  const document = (await readServerDocuments(executor, [documentId])).get(documentId);
  return document?.kind === 'band' ? document.content.members : [];
}

async function listSongLinks(executor: Executor, userId: string, songId: string): Promise<SongLink[]> {
  const setlistIds = executor
    .select({ setlistId: setlistItems.setlistId })
    .from(setlistItems)
    .where(eq(setlistItems.songId, songId));
  const isAccessible = or(isNull(setlists.bandId), isNotNull(bands.id));
  const rows = await executor
    .select({ setlist: setlists, band: bands })
    .from(setlists)
    .leftJoin(bands, eq(bands.id, setlists.bandId))
    .where(and(inArray(setlists.id, setlistIds), isNotNull(setlists.shareLink), isAccessible))
    .orderBy(setlists.date, setlists.createdAt);

  const links: SongLink[] = [];
  for (const { setlist, band } of rows) {
    if (!setlist.shareLink) continue;
    const serverMembers = band ? await readServerMembers(executor, band.id) : [];
    const isShown = canShareLinkShowSheets(setlist.shareLink, band?.members ?? [], userId);
    if (isShown || canShareLinkShowSheets(setlist.shareLink, serverMembers, userId))
      links.push({ setlist, bandName: band?.name ?? null, isWithdrawalPending: !isShown });
  }
  return links;
}

/** `songId` is one of the user's own songs. */
export function buildSongLinksQuery(songId: string): DatabaseQuery<SongLink[]> {
  return {
    key: ['songLinks', songId],
    tables: [bands, setlists, setlistItems, serverDocuments],
    read: (executor, userId) => listSongLinks(executor, userId, songId),
  };
}

export function buildBandLinkStateQuery(bandId: string): DatabaseQuery<BandLinkState> {
  return {
    key: ['bandLinkState', bandId],
    tables: [setlists, serverDocuments],
    async read(executor, userId) {
      const isLinked = and(eq(setlists.bandId, bandId), isNotNull(setlists.shareLink));
      const { name, date, shareLink } = setlists;
      const members = await readServerMembers(executor, bandId);
      return {
        linkedSetlists: await executor.select({ name, date, shareLink }).from(setlists).where(isLinked),
        isAllowedOnServer: members.some((member) => member.userId === userId && member.allowsShareLinks),
      };
    },
  };
}
