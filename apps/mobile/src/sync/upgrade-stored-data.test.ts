import { buildDocumentId, documentSchema, mutationSchema } from '@setlist/protocol';
import { eq, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { buildArtist, buildSong, USER_ID } from '../../test/builders.ts';
import { createNodeSqlite } from '../../test/node-sqlite.ts';
import { writeReleasedDatabase } from '../../test/released-database.ts';
import { createSyncedDevice } from '../../test/synced-device.ts';
import { localValues, songDrafts, songViews } from '../database/local-tables.ts';
import {
  outbox,
  rejectedSongEdits,
  serverDocuments,
  storedFormats,
  unreadableDocuments,
} from '../database/sync-tables.ts';
import { setlistItems, songNotes, songs } from '../database/view-tables.ts';
import { compareManifest } from './pull-documents.ts';
import { openSyncedDatabase } from './upgrade-stored-data.ts';

describe('a file of the first release', () => {
  async function openReleasedFile() {
    const sqlite = createNodeSqlite();
    await writeReleasedDatabase(sqlite);
    return openSyncedDatabase(sqlite, USER_ID);
  }

  async function readRows<Table extends SQLiteTable>(table: Table) {
    return (await openReleasedFile()).read((executor) => executor.select().from(table));
  }

  test('keeps its outbox, in the current format', async () => {
    const mutations = (await readRows(outbox)).map((row) => row.mutation);

    expect(mutations).toHaveLength(19);
    expect(mutations[0].name).toBe('uploadDocument');
    expect(mutations).toEqual(mutations.map((mutation) => mutationSchema.parse(mutation)));
  });

  test('keeps its documents, in the current format', async () => {
    const documents = (await readRows(serverDocuments)).map((row) => row.document);

    expect(documents).toHaveLength(9);
    expect(documents).toEqual(documents.map((document) => documentSchema.parse(document)));
  });

  test('shows its unsent edits', async () => {
    expect(await readRows(songs)).toMatchObject([
      { title: 'Rain Road', artistName: 'The Lanterns', bpm: 92, tags: ['folk', 'slow'] },
      { title: 'Slow River' },
      { title: 'Luz da Manhã', artistName: 'Duo Maré', deletedAt: null },
    ]);
    expect(await readRows(songNotes)).toMatchObject([{ text: 'Very slowly' }]);
    expect(await readRows(setlistItems)).toMatchObject([
      { item: { keyOverride: 0 } },
      { item: { keyOverride: 3 } },
    ]);
  });

  test('finds a song by its unsent lyrics', async () => {
    const database = await openReleasedFile();

    const matches = await database.read((executor) =>
      executor.values(sql`select title from song_search('old')`),
    );

    expect(matches).toEqual([['Rain Road']]);
  });

  test('keeps its draft and its rejected edit', async () => {
    expect(await readRows(songDrafts)).toMatchObject([
      { draft: { values: { body: 'G Em\nAn unsaved verse' } } },
    ]);
    expect(await readRows(rejectedSongEdits)).toMatchObject([
      { fields: { title: 'Winter Radio', body: 'Em C' } },
    ]);
  });

  test('keeps its display settings', async () => {
    expect(await readRows(songViews)).toMatchObject([
      { transpose: 2, notation: 'degrees', playerCapoFret: 3, fontSize: 22, sessionFontSize: 30 },
    ]);
    expect(await readRows(localValues)).toContainEqual({
      key: 'readingSettings',
      json: '{"prefersNoCapo":true,"instrument":"ukulele","isLeftHanded":true}',
    });
  });
});

describe('at the next start', () => {
  const song = buildSong();
  const songDocumentId = buildDocumentId('song', song.id);

  /** Returns a device whose format `formatName`, if given, is that of an earlier app. */
  async function createDevice(formatName = '') {
    const device = await createSyncedDevice({ song: [song], artist: [buildArtist()] });
    await device.context.database.write((executor) =>
      executor
        .update(storedFormats)
        .set({ description: 'earlier' })
        .where(eq(storedFormats.name, formatName)),
    );
    async function restartApp() {
      const database = await openSyncedDatabase(device.services.sqlite, USER_ID);
      const readRows = (table: SQLiteTable) => database.read((executor) => executor.select().from(table));
      return { context: { ...device.context, database }, readRows };
    }
    return { ...device, restartApp };
  }

  test('a view table of an earlier app gets the current columns and rows', async () => {
    const device = await createDevice('views');
    await device.context.database.write((executor) => executor.run(sql`alter table songs drop column bpm`));

    const { readRows } = await device.restartApp();

    expect(await readRows(songs)).toMatchObject([{ title: song.title, bpm: null }]);
  });

  test('current view tables are not rebuilt', async () => {
    const device = await createDevice();
    await device.context.database.write((executor) => executor.update(songs).set({ title: 'Untouched' }));

    const { readRows } = await device.restartApp();

    expect(await readRows(songs)).toMatchObject([{ title: 'Untouched' }]);
  });

  test('only the kind whose schema changed is downloaded again, and only once', async () => {
    const device = await createDevice('song');
    const queryDocuments = jest.spyOn(device.services.backend, 'queryDocuments');
    const { context } = await device.restartApp();

    await compareManifest(context);
    await compareManifest(context);

    expect(queryDocuments.mock.calls.map(([, documentIds]) => documentIds)).toEqual([[songDocumentId]]);
  });

  test('a document that an earlier app could not read is shown', async () => {
    const device = await createDevice('song');
    device.server.putDocument('song', { ...song, title: 'Slow River' });
    const document = device.server.getDocument(songDocumentId)!;
    await device.context.database.write((executor) =>
      executor.insert(unreadableDocuments).values({ ...document, document }),
    );

    const { readRows } = await device.restartApp();

    expect(await readRows(songs)).toMatchObject([{ title: 'Slow River' }]);
    expect(await readRows(unreadableDocuments)).toEqual([]);
  });
});
