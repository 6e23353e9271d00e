import { readFileSync } from 'node:fs';
import path from 'node:path';
import { EMPTY_SONG_FIELDS } from '@setlist/protocol';
import { pick, zipObject } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';

import { listDrafts, readDraft } from '../src/data/drafts/draft-queries.ts';
import { openSyncedDatabase } from '../src/sync/upgrade-stored-data.ts';
import { buildPickedFile } from './fake-import-services.ts';
import { createImportDevice } from './import-device.ts';
import { RELEASED_CREDENTIAL, RELEASED_FILE_NAME, setUpReleasedPhone } from './released-phone.ts';

const REASSIGNED_COLUMNS = [
  // It is cleared, so that the document is downloaded again with the fields that were added since.
  'server_documents.version',
  // The search index derives these two.
  'songs.search_id',
  'songs.lyrics',
  // The release stored a whole document here. Its own test checks the song's fields.
  'rejected_song_edits.fields',
];

describe("the first release's SQLite file", () => {
  const phone = setUpReleasedPhone();

  async function listReleasedColumns(tableName: string) {
    const connection = await phone.sqlite.openConnection(RELEASED_FILE_NAME);
    const names = await connection.executeRaw('select name from pragma_table_info(?)', [tableName]);
    return names.flat().filter((name) => !REASSIGNED_COLUMNS.includes(`${tableName}.${name}`));
  }

  /** Returns the rows of `tableName` in the order of the columns `names`, with each JSON text parsed. */
  async function readRows(tableName: string, names: string[]) {
    const connection = await phone.sqlite.openConnection(RELEASED_FILE_NAME);
    const rows = await connection.executeRaw(`select ${names} from ${tableName} order by ${names}`, []);
    const parseValue = (value) => (/^(\{"|\[["{\]])/.test(value) ? JSON.parse(value) : value);
    return rows.map((row) => zipObject(names, row.map(parseValue)));
  }

  function upgradeFile() {
    return openSyncedDatabase(phone.sqlite, RELEASED_CREDENTIAL.userId);
  }

  test.each([
    'server_documents',
    'outbox',
    'outbox_documents',
    'rejected_song_edits',
    'song_drafts',
    'local_values',
    'profiles',
    'artists',
    'songs',
    'song_tags',
    'song_notes',
    'song_conflicts',
    'bands',
    'repertoire_entries',
    'repertoire_votes',
    'setlists',
    'setlist_items',
  ])('keeps every row and field of %s', async (tableName) => {
    const columnNames = await listReleasedColumns(tableName);
    const releasedRows = await readRows(tableName, columnNames);

    await upgradeFile();

    expect(releasedRows).not.toEqual([]);
    expect(await readRows(tableName, columnNames)).toMatchObject(releasedRows);
  });

  test("keeps each song's view, and its notation unless that was the default", async () => {
    const columnNames = await listReleasedColumns('song_views');
    const releasedViews = await readRows('song_views', columnNames);

    await upgradeFile();

    expect(await readRows('song_views', columnNames)).toMatchObject(
      releasedViews.map((view) => ({ ...view, notation: view.notation === 'chords' ? null : view.notation })),
    );
  });

  test('keeps the song of its rejected edit', async () => {
    const [{ fields }] = await readRows('rejected_song_edits', ['fields']);

    await upgradeFile();

    expect(await readRows('rejected_song_edits', ['fields'])).toMatchObject([
      { fields: pick(fields, Object.keys(EMPTY_SONG_FIELDS)) },
    ]);
  });

  test('opens its drafts with all that was typed', async () => {
    const releasedDrafts = (await readRows('song_drafts', ['draft'])).map(({ draft }) => draft);
    const database = await upgradeFile();

    const drafts = await database.read((executor) =>
      Promise.all(releasedDrafts.map(({ songId }) => readDraft(executor, songId))),
    );

    expect(drafts).toMatchObject(releasedDrafts);
    expect(await database.read(listDrafts)).toHaveLength(2);
  });
});

/** Returns the records of a backup, with each song's title in place of its id, which an import replaces. */
function readRecords(zipBytes: Uint8Array) {
  const { records } = JSON.parse(strFromU8(unzipSync(zipBytes)['chord-sheet-setlist.json']));
  const titlesById = new Map(records.filter(({ id }) => id).map(({ id, title }) => [id, title]));
  const getSortKey = ({ type, name, title }) => `${type} ${name ?? title}`;
  return JSON.parse(JSON.stringify(records), (_key, value) => titlesById.get(value) ?? value).sort(
    (left, right) => getSortKey(left).localeCompare(getSortKey(right)),
  );
}

test("the first release's backup imports with every record and field", async () => {
  const zipBytes = new Uint8Array(readFileSync(path.join(__dirname, 'fixtures/released-backup.zip')));
  const device = await createImportDevice();

  await device.saveReview(await device.reviewFiles(buildPickedFile('backup.zip', zipBytes)));

  const exportedBytes = await (await device.exportBackup()).readBytes();
  expect(readRecords(exportedBytes)).toMatchObject(readRecords(zipBytes));
});
