import { SHEET_IN_G, importFile } from '../test/fixtures.ts';
import { IMPORT_LIMITS, importSongPage } from './index.ts';

const PAGE_URL = 'https://example.com/the-ferrymen/rain-road/';

function importPage(html: string) {
  return importSongPage({ url: PAGE_URL, html });
}

function buildPrintPage(title: string, keyText: string) {
  return `<h1 class="t1"><a>${title}</a></h1><h2 class="t2">The Ferrymen</h2>
    <div class="cifra_cnt"><span id="cifra_tom">\n ${keyText} </span><pre>${SHEET_IN_G}</pre></div>`;
}

function buildUltimateGuitarPage(
  meta: object,
  content = `[tab]${SHEET_IN_G.replace('Em', '[ch]Em[/ch]')}[/tab]`,
) {
  const data = {
    tab: { song_name: 'Rain Road', artist_name: 'The Ferrymen' },
    tab_view: { wiki_tab: { content }, meta },
  };
  return `<div class="js-store" data-content="${JSON.stringify({ store: { page: { data } } }).replaceAll('"', '&quot;')}"></div>`;
}

describe('Cifra Club', () => {
  test('the current layout joins every part of the sheet', () => {
    const song = importPage(`
      <script type="application/ld+json">{"@type":["MusicRecording"],"name":"The Ferrymen - Rain Road","byArtist":{"name":"The Ferrymen"}}</script>
      <script type="application/ld+json">{"@type":"MusicComposition","name":"Rain Road"}</script>
      <button data-anchor="--chord-tone">A</button><button data-anchor="--chord-capo">2ª casa</button>
      <pre data-chord-content><div><b>G</b>  <b>D</b>\nRain\n</div></pre><pre data-chord-content><div><b>C</b></div><div>Road</div></pre>`);

    expect(song).toMatchObject({
      title: 'Rain Road',
      artistName: 'The Ferrymen',
      originalKey: 'A',
      writtenCapoFret: 2,
      referenceUrl: PAGE_URL,
      body: 'G  D\nRain\nC\nRoad',
    });
  });

  test('the print layout gives the capo from its two keys', () => {
    const song = importPage(buildPrintPage('Rain Road', 'tono: <a>Bb</a> (con acordes en la forma de G )'));

    expect(song).toMatchObject({
      title: 'Rain Road',
      artistName: 'The Ferrymen',
      originalKey: 'Bb',
      writtenCapoFret: 3,
    });
  });

  const printedList =
    buildPrintPage('Rain Road', 'tom: G') + buildPrintPage('Paper Boats', 'tom: A (com forma de G)');

  test('a printed list gives its first song only', () => {
    expect(importPage(printedList)).toMatchObject({
      title: 'Rain Road',
      writtenCapoFret: 0,
      body: SHEET_IN_G,
    });
  });

  test('a printed list that is saved as a file gives every song', () => {
    expect(importFile('list.html', printedList).songs).toMatchObject([
      { title: 'Rain Road', originalKey: 'G' },
      { title: 'Paper Boats', originalKey: 'A' },
    ]);
  });
});

describe('Ultimate Guitar', () => {
  test('the page store gives the song', () => {
    expect(importPage(buildUltimateGuitarPage({ tonality: 'A', capo: 2 }))).toMatchObject({
      title: 'Rain Road',
      artistName: 'The Ferrymen',
      originalKey: 'A',
      writtenCapoFret: 2,
      body: SHEET_IN_G,
    });
  });

  test('without metadata, the capo comes from the text', () => {
    expect(importPage(buildUltimateGuitarPage([], `Capo III\r\n${SHEET_IN_G}`))).toMatchObject({
      originalKey: 'Bb',
      writtenCapoFret: 3,
    });
  });

  test('a rendered page without the store is read from what it shows', () => {
    const song = importPage(`<title>Rain Road Chords (ver 2) by The Ferrymen @ Ultimate-Guitar.Com</title>
      <table><tr><th>Key: </th><td>A</td></tr><tr><th>Capo: </th><td>2nd fret</td></tr></table><pre>${SHEET_IN_G}</pre>`);

    expect(song).toMatchObject({
      title: 'Rain Road',
      artistName: 'The Ferrymen',
      originalKey: 'A',
      writtenCapoFret: 2,
    });
  });
});

describe('any other page', () => {
  test('the <pre> with the most chord lines is the sheet', () => {
    const song = importPage(
      `<title>Rain Road | Songs</title><pre>C  F</pre><pre>${SHEET_IN_G.replaceAll('\n', '<br>')}</pre>`,
    );

    expect(song).toMatchObject({ title: 'Rain Road', body: SHEET_IN_G });
  });

  test.each([
    ['siblings', '<pre>Verse\nVERSE</pre><pre>Chorus\nCHORUS</pre>'],
    ['under headings', '<h3>Verse</h3><pre>VERSE</pre><h3>Chorus</h3><pre>\nCHORUS\n</pre>'],
    ['in wrappers', '<div><b>Verse</b><pre>VERSE</pre></div><div><b>Chorus</b><pre>CHORUS</pre></div>'],
  ])('sections that are one <pre> each, %s, are joined', (_, html) => {
    const chorus = 'C      G\nCount the paper boats';

    const song = importPage(html.replace('VERSE', SHEET_IN_G).replace('CHORUS', chorus));

    expect(song?.body).toBe(`Verse\n${SHEET_IN_G}\n\nChorus\n${chorus}`);
  });

  test('a page of too many elements is refused', () => {
    expect(() => importPage('<br>'.repeat(IMPORT_LIMITS.markupNodes + 1))).toThrow(
      expect.objectContaining({ code: 'tooComplex' }),
    );
  });

  test('a script inside the sheet is not text', () => {
    expect(importPage(`<pre><script>showBanner()</script>${SHEET_IN_G}</pre>`)?.body).toBe(SHEET_IN_G);
  });

  test('a page without a title is named by its URL', () => {
    expect(importPage(`<pre>${SHEET_IN_G}</pre>`)?.title).toBe('rain-road');
  });

  test.each([
    '',
    '<h1>Search results</h1>',
    '<pre>npm install</pre>',
    '<div class="js-store" data-content="{broken"></div><script type="application/ld+json">{broken</script>',
  ])('%j has no sheet', (html) => {
    expect(importPage(html)).toBeUndefined();
  });

  test('a page past the size limit is refused', () => {
    expect(() => importPage(' '.repeat(IMPORT_LIMITS.markupBytes + 1))).toThrow(
      expect.objectContaining({ code: 'tooLarge' }),
    );
  });

  test('a page nested deeper than any browser nests is refused', () => {
    expect(() => importPage('<div>'.repeat(100_000))).toThrow(expect.objectContaining({ code: 'damaged' }));
  });
});
