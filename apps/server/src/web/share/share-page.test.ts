import {
  buildCreateSetlist,
  buildSongItem,
  buildUpdateDisplayName,
  buildUpdateSong,
  createBand,
  createSong,
} from '../../../test/builders.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { buildHeading, fetchPage, shareSetlist, shareSong } from '../../../test/shared-page.ts';
import { buildTestImage } from '../../../test/test-images.ts';
import { MINUTE_MS } from '../../clock.ts';

const testServer = setUpTestServer();

const SECTIONS_BODY = '[Verse]\nG  C\nOne\n\n[Chorus]\nD  G\nTwo';

async function followLinks(path: string, ...linkNames: string[]) {
  let page = await fetchPage(testServer, path);
  for (const name of linkNames) page = await fetchPage(testServer, page.getLinkUrl(name));
  return page;
}

describe('the setlist', () => {
  test('songs are numbered in their current order, between the headings', async () => {
    const client = await testServer.signIn();
    const first = buildSongItem(await createSong(client, { title: 'First' }));
    const second = buildSongItem(await createSong(client, { title: 'Second' }));
    const { setlistId, path } = await shareSetlist(client, [first, buildHeading('Break', 900), second]);
    await client.applyMutations({
      name: 'moveSetlistItem',
      setlistId,
      itemId: first.id,
      afterItemId: second.id,
    });

    const page = await fetchPage(testServer, path);

    expect(page.listTexts('heading')).toEqual(['Break · 15 min']);
    expect(page.listTexts('h2')).toEqual(['1 Second', '2 First']);
  });

  test.each([
    [
      'en',
      /^North · Thu, Jan 10, 7:00 PM Harbor Festival Pier stage · 0 songs · Updated 5 minutes ago Load in/,
    ],
    [
      'pt',
      /^North · qui, 10 de jan, 19:00 Harbor Festival Pier stage · 0 músicas · Atualizado há 5 minutos Load in/,
    ],
  ])('the header in %s has the band, time, venue, last change and notes', async (language, expected) => {
    const client = await testServer.signIn();
    const fields = { date: '2030-01-10', startTime: '19:00', venue: 'Pier stage', notes: 'Load in at 5' };
    const creation = buildCreateSetlist(await createBand(client), fields);
    await client.applyMutations(creation);
    const token = await client.createShareLink(creation.setlistId);
    testServer.clock.advanceTime(5.5 * MINUTE_MS);

    expect((await fetchPage(testServer, `/s/${token}?lang=${language}`)).text).toMatch(expected);
  });

  test('an item has its singer, note and segue', async () => {
    const client = await testServer.signIn();
    await client.applyMutations(buildUpdateDisplayName('Bia'));
    const item = buildSongItem(await createSong(client, { bpm: 92 }));
    const details = { singerId: client.userId, note: 'Guitar alone', hasSegue: true };
    const { path } = await shareSetlist(client, [{ ...item, ...details }], await createBand(client));

    const { text } = await fetchPage(testServer, path);

    expect(text).toMatch(/Bia sings · 92 BPM.*Guitar alone.*Straight into the next song/);
  });

  test('text that users wrote stays text', async () => {
    const text = '"><img src=x></title><script>';
    const body = `[${text}]\n{comment: ${text}}\nG\n${text}\ne|--0--${text}--|`;
    const { client, setlistId, path } = await shareSong(testServer, { title: text, body }, { note: text });
    const changes = { name: { base: 'Harbor Festival', value: text }, notes: { base: null, value: text } };
    await client.applyMutations(
      { name: 'updateSetlist', setlistId, changes },
      { name: 'addSetlistItems', setlistId, items: [buildHeading(text)] },
    );

    const page = await fetchPage(
      testServer,
      `${path}?${encodeURIComponent(text)}=${encodeURIComponent(text)}`,
    );

    expect(page.listTexts('h1')).toEqual([text]);
    expect(page.listTexts('img')).toEqual([]);
    expect(page.listTexts('script')).toHaveLength(1);
  });
});

describe('a sheet', () => {
  test('is in the key of its item', async () => {
    const page = await followLinks((await shareSong(testServer, {}, { keyOverride: 2 })).path);

    expect(page.listTexts('key-name')).toEqual(['A Key']);
    expect(page.listTexts('chord')).toEqual(['A', 'E/G#', 'F#m7', 'D(add9)']);
  });

  test('stays in a chosen key when it is rewritten', async () => {
    const { client, songId, path } = await shareSong(testServer, {}, { keyOverride: 2 });
    await client.applyMutations(buildUpdateSong(songId, { body: 'C G/B Am7 F(add9)', originalKey: 'C' }));

    expect((await followLinks(path)).listTexts('chord')).toEqual(['A', 'E/G#', 'F#m7', 'D(add9)']);
  });

  test('names its capo, and keeps the shapes', async () => {
    const page = await followLinks(
      (await shareSong(testServer, { originalKey: 'Bb', writtenCapoFret: 3 })).path,
    );

    expect(page.text).toMatch(/Bb Key.*Capo 3 · shapes in G/);
    expect(page.listTexts('chord')[1]).toBe('D/F#');
  });

  test("follows the item's section order before the song's", async () => {
    const songFields = { body: SECTIONS_BODY, sectionOrder: ['Verse'] };
    const { path } = await shareSong(testServer, songFields, { sectionOrder: ['Chorus', 'Verse', 'Chorus'] });

    expect((await followLinks(path)).listTexts('h3')).toEqual(['Chorus', 'Verse', 'Chorus']);
  });

  test('says why it ignores an order that names a missing section', async () => {
    const { path } = await shareSong(testServer, { body: SECTIONS_BODY }, { sectionOrder: ['Bridge'] });

    expect((await followLinks(path)).text).toContain('the section order names Bridge');
  });

  test('says that its pages are in another key', async () => {
    const { path } = await shareSong(
      testServer,
      { body: '', pages: [buildTestImage().page] },
      { keyOverride: 2 },
    );

    expect((await followLinks(path)).text).toMatch(/A Key.*still in G\..*has not been uploaded yet/);
  });
});

describe("a guest's controls", () => {
  test.each([
    [
      ['Raise the key', 'Raise the key'],
      ['A', 'E/G#', 'F#m7', 'D(add9)'],
    ],
    [
      ['Lower the key', 'Lower the key'],
      ['F', 'C/E', 'Dm7', 'Bb(add9)'],
    ],
    [
      ['Raise the key', 'Back to the setlist’s key (G)'],
      ['G', 'D/F#', 'Em7', 'C(add9)'],
    ],
    [['Degrees'], ['1', '5/7', '6m7', '4(add9)']],
    [['Lyrics'], []],
    [
      ['Raise the key', 'Lyrics', 'Raise the key', 'Chords'],
      ['A', 'E/G#', 'F#m7', 'D(add9)'],
    ],
  ])('%j shows %j', async (linkNames, expectedChords) => {
    const page = await followLinks((await shareSong(testServer)).path, ...linkNames);

    expect(page.listTexts('chord')).toEqual(expectedChords);
  });

  test('a song with a capo can show its chords as they sound', async () => {
    const { path } = await shareSong(testServer, { originalKey: 'Bb', writtenCapoFret: 3 });

    expect((await followLinks(path, 'Concert chords')).listTexts('chord')[1]).toBe('F/A');
  });

  test('a key change stays with its song when the setlist is reordered', async () => {
    const { client, songId, setlistId, path } = await shareSong(testServer);
    const url = (await followLinks(path)).getLinkUrl('Raise the key');
    await client.applyMutations({
      name: 'addSetlistItems',
      setlistId,
      afterItemId: null,
      items: [buildSongItem(songId)],
    });

    expect((await followLinks(url)).listTexts('key-name')).toEqual(['G Key', 'Ab Key']);
  });

  test('a song with no key says why it has no degrees', async () => {
    const { path } = await shareSong(testServer, { originalKey: null });

    expect((await followLinks(path, 'Degrees')).text).toContain('shows chords instead of degrees');
  });

  test.each(['99', '1.5', 'x', '0&notation=a&notation=b&from=x'])(
    'the invalid query value %s is ignored',
    async (value) => {
      const { path } = await shareSong(testServer);
      const url = (await followLinks(path)).getLinkUrl('Raise the key').replace('=1#', `=${value}#`);

      expect((await followLinks(url)).listTexts('key-name')).toEqual(['G Key']);
    },
  );
});
