import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { API_PATHS } from '@setlist/protocol';

import { createArtist, createSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { importLyrics } from './import-lyrics.ts';

const LYRICS = 'Pus duas xícaras sobre a mesa\n\nFoi só costume';
const testServer = setUpTestServer();
let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'lyrics-'));
  await testServer.queryRows('delete from lyrics');
});
afterEach(() => rm(directory, { recursive: true }));

async function writeFiles(contentByPath: Record<string, string | Buffer>) {
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    await mkdir(path.dirname(path.join(directory, relativePath)), { recursive: true });
    await writeFile(path.join(directory, relativePath), content);
  }
}

async function importFiles(contentByPath: Record<string, string | Buffer>) {
  await writeFiles(contentByPath);
  return importLyrics(testServer.database, directory);
}

async function lookUpLyrics(artist: string, title: string) {
  const response = await (
    await testServer.signIn()
  ).sendRequest({ url: API_PATHS.lyrics, query: { artist, title } });
  return [response.statusCode, response.json()];
}

describe('a lookup', () => {
  test.each([
    ['Trio Maré', "Gota d'Água"],
    ['TRIO MARE', 'gota d’agua'],
    [' trio-maré ', 'Gota d Água!'],
  ])('finds %s, %s', async (artist, title) => {
    await importFiles({ "Trio Maré - Gota d'Água.txt": LYRICS });

    expect(await lookUpLyrics(artist, title)).toEqual([200, { lyrics: LYRICS }]);
  });

  test.each([
    ['!!!', 'Other'],
    ['???', 'Café'],
    ['%', '%'],
  ])('misses %s, %s', async (artist, title) => {
    await importFiles({ '!!!/Café.txt': LYRICS });

    expect(await lookUpLyrics(artist, title)).toEqual([404, { error: 'No lyrics found' }]);
  });

  test("never finds a user's song", async () => {
    const client = await testServer.signIn();
    await createSong(client, { title: 'Rain Road', artistId: await createArtist(client, 'North') });

    expect(await lookUpLyrics('North', 'Rain Road')).toEqual([404, { error: 'No lyrics found' }]);
  });
});

describe('an import', () => {
  test.each([
    ['an artist directory', 'Trio Maré/Café.txt', LYRICS],
    ['an upper-case extension', 'Trio Maré - Café.TXT', LYRICS],
    ['an en dash', 'Trio Maré – Café.txt', LYRICS],
    ['decomposed accents', 'Trio Maré/Café.txt'.normalize('NFD'), LYRICS.normalize('NFD')],
    ['no-break spaces', 'Trio Maré/Café.txt', LYRICS.replaceAll(' ', '\u00a0')],
    ['CRLF', 'Trio Maré/Café.txt', LYRICS.replaceAll('\n', '\r\n')],
    ['a byte order mark', 'Trio Maré/Café.txt', `\ufeff${LYRICS}`],
    [
      'outer blank lines and trailing spaces',
      'Trio Maré/Café.txt',
      `\n\n${LYRICS.replaceAll('\n', ' \n')}\n\n`,
    ],
  ])('reads a file with %s', async (_title, relativePath, content) => {
    await importFiles({ [relativePath]: content });

    expect(await lookUpLyrics('Trio Maré', 'Café')).toEqual([200, { lyrics: LYRICS }]);
  });

  test.each([
    ['A/Latin-1.txt', 'save it again', Buffer.from(LYRICS, 'latin1')],
    ['A/UTF-16.txt', 'save it again', Buffer.from('Rain', 'utf16le')],
    ['A/Empty.txt', 'no text', ' \n'],
    ['A/Long.txt', 'limit of 50000', 'x'.repeat(50_001)],
    ['A/Large.txt', 'limit of 1048576', 'x'.repeat(1_048_577)],
    ['A/Word.docx', 'must be .txt', LYRICS],
    ['No artist.txt', 'Artist/Title.txt', LYRICS],
    ['A - B - C.txt', 'exactly one', LYRICS],
    ['north - good!.txt', 'same artist and title as "North/Good.txt"', 'Other'],
  ])('reports %s with "%s" and imports the rest', async (relativePath, reason, content) => {
    const report = await importFiles({ 'North/Good.txt': LYRICS, [relativePath]: content });

    expect(report).toEqual({
      importedCount: 1,
      failures: [{ relativePath, reason: expect.stringContaining(reason) }],
    });
  });

  test('ignores hidden files', async () => {
    expect(await importFiles({ '.DS_Store': '\0', 'North/._Good.txt': '\0' })).toEqual({
      importedCount: 0,
      failures: [],
    });
  });

  test('replaces the lyrics of an earlier import', async () => {
    await importFiles({ 'North/Good.txt': 'Old' });

    await importFiles({ 'North/Good.txt': 'New' });

    expect(await lookUpLyrics('North', 'Good')).toEqual([200, { lyrics: 'New' }]);
  });

  test('by the command prints each failure and exits with status 1', async () => {
    await writeFiles({ 'North/Good.txt': LYRICS, 'North/Empty.txt': '' });
    const commandPath = fileURLToPath(new URL('import-command.ts', import.meta.url));

    const run = promisify(execFile)(process.execPath, [commandPath, directory], {
      env: { DATABASE_URL: testServer.databaseUrl },
    });

    await expect(run).rejects.toMatchObject({
      code: 1,
      stdout: 'Imported: 1. Failed: 1.\n',
      stderr: expect.stringContaining('North/Empty.txt: the file has no text'),
    });
  });
});
