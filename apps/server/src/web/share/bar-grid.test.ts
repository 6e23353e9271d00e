import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { shareSong, fetchPage } from '../../../test/shared-page.ts';

const testServer = setUpTestServer();

async function fetchSheet(body: string) {
  return fetchPage(testServer, (await shareSong(testServer, { body })).path);
}

test('each bar is a cell, and the marks after the last bar line follow them', async () => {
  const page = await fetchSheet('| G |D/F#| % | (2x)');

  expect(page.listTexts('bar')).toEqual(['G', 'D/F#', '%']);
  expect(page.listTexts('bars-end')).toEqual(['(2x)']);
});

test('a repeat sign stays in its bar', async () => {
  const page = await fetchSheet('|: G | D :| C |');

  expect(page.listTexts('bar')).toEqual([':G', 'D:', 'C']);
});

test('a line of chords without bar lines is no grid', async () => {
  const page = await fetchSheet('G D Em');

  expect(page.listTexts('bar')).toEqual([]);
  expect(page.listTexts('chord')).toEqual(['G', 'D', 'Em']);
});
