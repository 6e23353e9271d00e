import { readdir, readFile } from 'node:fs/promises';

import { LIMITS } from '@setlist/protocol';

import { UNLIMITED_RATE_LIMITS } from '../../../dev/dev-server.ts';
import { buildSongItem, createSong } from '../../../test/builders.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fetchPage, shareSetlist, shareSong } from '../../../test/shared-page.ts';

const testServer = setUpTestServer();

const SHEETS_DIRECTORY = new URL('../../../dev/demo/sheets/', import.meta.url);
const LONGEST_BODY = '[G]la [C]la\n'.repeat(LIMITS.songBodyLength / 12);

async function shareLongestSheets(itemCount: number) {
  const client = await testServer.signIn();
  const songId = await createSong(client, { body: LONGEST_BODY });
  return shareSetlist(
    client,
    Array.from({ length: itemCount }, () => buildSongItem(songId)),
  );
}

/** Requests each of `paths` in turn from `remoteAddress`, which may make two requests a minute. */
function requestWithLowLimit(remoteAddress: string, paths: string[]) {
  const rateLimits = { ...UNLIMITED_RATE_LIMITS, webRequestsPerIp: { maxCount: 2, windowSeconds: 60 } };
  return testServer.runSecondInstance(
    async ({ server }) => {
      const responses = [];
      for (const url of paths) responses.push(await server.inject({ url, remoteAddress }));
      return responses;
    },
    { rateLimits },
  );
}

test('20 songs take under 60 KB compressed', async () => {
  const client = await testServer.signIn();
  const fileNames = await readdir(SHEETS_DIRECTORY);
  const sheets = await Promise.all(
    fileNames.map((name) => readFile(new URL(name, SHEETS_DIRECTORY), 'utf8')),
  );
  const items = [];
  // Two demo sheets together are as long as a typical song of a chord site.
  for (const [index, sheet] of sheets.slice(0, 20).entries()) {
    const body = `${sheet}\n${sheets[(index + 12) % sheets.length]}`;
    items.push({
      ...buildSongItem(await createSong(client, { title: fileNames[index], body })),
      keyOverride: index % 5,
    });
  }
  const { path } = await shareSetlist(client, items);

  const response = await testServer.server.inject({ url: path, headers: { 'accept-encoding': 'gzip' } });

  expect((await fetchPage(testServer, path)).listTexts('sheet')).toHaveLength(20);
  expect(response.rawPayload.length).toBeLessThan(60_000);
});

test('sheets that do not fit one page are reached through a link', async () => {
  const firstPage = await fetchPage(testServer, (await shareLongestSheets(15)).path);
  const secondPage = await fetchPage(testServer, firstPage.getLinkUrl('Show the sheets from this song on'));

  expect(firstPage.listTexts('h2')).toHaveLength(15);
  expect(firstPage.listTexts('sheet').length).toBeLessThan(15);
  expect(firstPage.listTexts('sheet').length + secondPage.listTexts('sheet').length).toBe(15);
});

test('a request past the rate limit gets a page with Retry-After', async () => {
  const { path } = await shareSong(testServer);

  const responses = await requestWithLowLimit('192.0.2.1', [path, '/s/unknown', path]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 404, 429]);
  expect(responses[2]!.headers['retry-after']).toBeDefined();
  expect(responses[2]!.body).toContain('<h1>Too many requests</h1>');
});

test('a very long page counts as several requests', async () => {
  const [response] = await requestWithLowLimit('192.0.2.2', [(await shareLongestSheets(3)).path]);

  expect(response!.statusCode).toBe(429);
});
