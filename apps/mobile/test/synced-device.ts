import type { ContentByKind, DocumentKind, MutationInput, Song } from '@setlist/protocol';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { commitMutations } from '../src/sync/commit-mutations.ts';
import { compareManifest } from '../src/sync/pull-documents.ts';
import { openSyncedDatabase } from '../src/sync/upgrade-stored-data.ts';
import { createFakeServices } from './fake-services.ts';

export type DocumentsByKind = { [Kind in DocumentKind]?: ContentByKind[Kind][] };

/** Returns a device whose database has synced `documents`, and `server`, the user's side of its backend. */
export async function createSyncedDevice(documents: DocumentsByKind = {}, services = createFakeServices()) {
  const { backend, hashing, ids, sqlite } = services;
  const server = backend.createAccount('ana@example.com');
  for (const [kind, contents] of Object.entries(documents)) {
    for (const content of contents) server.putDocument(kind as DocumentKind, content);
  }
  const credential = backend.createCredential(server);
  const database = await openSyncedDatabase(sqlite, credential.userId);
  const context = { ...credential, backend, database, hashing, ids, getTime: () => Date.now() };
  await compareManifest(context);
  return {
    services,
    server,
    credential,
    context,
    commitMutations: (...inputs: MutationInput[]) => commitMutations(context, inputs),
    readRows: (table: SQLiteTable) => database.read((executor) => executor.select().from(table)),
  };
}

export function buildSongCreation(song: Song): MutationInput {
  return { name: 'createSong', songId: song.id, source: song.source, fields: song };
}
