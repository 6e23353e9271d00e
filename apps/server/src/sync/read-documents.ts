import {
  DOCUMENT_KINDS,
  getDocumentKey,
  getDocumentKind,
  type DocumentKind,
  type DocumentQuery,
  type DocumentQueryResult,
  type SyncDocument,
} from '@setlist/protocol';

import { loadProfileDocument } from '../account/account-queries.ts';
import { requireUser } from '../account/current-user.ts';
import { loadBandDocuments } from '../bands/band-queries.ts';
import { loadEntryDocuments } from '../bands/repertoire-queries.ts';
import { runTransaction, type Database, type Executor } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import { loadSetlistDocuments } from '../setlists/setlist-queries.ts';
import { loadArtistDocuments } from '../songs/artist-queries.ts';
import { loadConflictDocuments } from '../songs/conflict-queries.ts';
import { loadNoteDocuments } from '../songs/note-queries.ts';
import { loadSongDocuments } from '../songs/song-queries.ts';
import { findReadableIds } from './access-queries.ts';
import { areMutationsAccepted } from './result-queries.ts';

/** Loads documents as `userId` sees them. It checks no access. */
type DocumentLoader = (executor: Executor, keys: string[], userId: string) => Promise<SyncDocument[]>;

const LOADERS: Record<DocumentKind, DocumentLoader> = {
  profile: async (executor, _keys, userId) => [
    await loadProfileDocument(executor, await requireUser(executor, userId)),
  ],
  artist: loadArtistDocuments,
  song: loadSongDocuments,
  songNote: loadNoteDocuments,
  songConflict: loadConflictDocuments,
  band: loadBandDocuments,
  repertoireEntry: loadEntryDocuments,
  setlist: loadSetlistDocuments,
};

/** Runs `read` on one snapshot, so that access, versions and content agree. */
export function readSnapshot<Result>(
  database: Database,
  userId: string,
  read: (snapshot: Executor) => Promise<Result>,
): Promise<Result> {
  return runTransaction(
    database,
    async (snapshot) => {
      await requireUser(snapshot, userId);
      return read(snapshot);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** A document that `userId` may not read is reported like one that does not exist. */
export function queryDocuments(
  database: Database,
  userId: string,
  { documentIds, acceptedMutationIds = [] }: DocumentQuery,
): Promise<DocumentQueryResult> {
  return readSnapshot(database, userId, async (snapshot) => {
    if (!(await areMutationsAccepted(snapshot, userId, acceptedMutationIds))) {
      throw new ApiError(
        'notFound',
        'acceptedMutationIds holds a mutation that is not accepted; send it again',
      );
    }
    const readableIds = await findReadableIds(snapshot, userId, documentIds);
    const documents: SyncDocument[] = [];
    for (const kind of DOCUMENT_KINDS) {
      const keys = readableIds.filter((id) => getDocumentKind(id) === kind).map(getDocumentKey);
      if (keys.length > 0) documents.push(...(await LOADERS[kind](snapshot, keys, userId)));
    }
    return { documents, missingIds: documentIds.filter((id) => !readableIds.includes(id)) };
  });
}
