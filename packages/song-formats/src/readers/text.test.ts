import { LIMITS, songFieldsSchema } from '@setlist/protocol';
import * as fc from 'fast-check';

import { SHEET_IN_G, importFirstSong } from '../../test/fixtures.ts';
import { convertDraftToSongFields, importSongText } from '../index.ts';

describe('title and artist', () => {
  test.each([
    'Rain Road\nThe Ferrymen\n\n',
    'Rain Road\nThe Ferrymen\n',
    'Rain Road\n\nThe Ferrymen\n\n',
    'Rain Road\nby The Ferrymen\n\n',
    'The Ferrymen - Rain Road\n\n',
    '“Rain Road” – The Ferrymen\n\n',
    'Rain Road chords by The Ferrymen\n\n',
    'Rain Road chords\nThe Ferrymen\n\n',
    '*Rain Road*\n_The Ferrymen_\n\n',
    'ARTIST: The Ferrymen\nSONG: Rain Road\n\n',
    'Título: Rain Road\nArtista: The Ferrymen\n',
  ])('are read from %j', (heading) => {
    expect(importSongText(heading + SHEET_IN_G)).toMatchObject({
      title: 'Rain Road',
      artistName: 'The Ferrymen',
      body: SHEET_IN_G,
    });
  });

  test.each(['Vento leve na varanda', '014 - Vento Leve'])('%j alone is a title', (title) => {
    expect(importSongText(`${title}\n\n${SHEET_IN_G}`)).toMatchObject({ title, body: SHEET_IN_G });
  });

  test.each([
    ['a chord line', SHEET_IN_G],
    ['a section label', `[Intro]\n\n${SHEET_IN_G}`],
    ['a bold section label', `*Refrão*\n${SHEET_IN_G}`],
    ['a bold section label and a blank line', `*Refrão*\n\n${SHEET_IN_G}`],
    ['a line with inline chords', '[G]Walking Down\n\n[C]the quiet road'],
    ['a lyric before the first chord', `Before the ferry leaves\n${SHEET_IN_G}`],
    ['a one-word lyric', `Hallelujah\n${SHEET_IN_G}`],
    ['a couplet without chords', `Before the ferry leaves\nWe count the paper boats\n\n${SHEET_IN_G}`],
    [
      'lyrics without chords',
      'Before the ferry leaves\n\nWe count the paper boats\nAnd carry the ladder home',
    ],
    ['a couplet that ends in a name', 'Vento leve na varanda\nEu vou até o Rio\n\nMaré alta na janela'],
    ['a bold lyric', `*Before the ferry leaves*\n${SHEET_IN_G}`],
    ['lyrics in capitals', 'BEFORE THE FERRY LEAVES\nG      D\nWE COUNT THE PAPER BOATS'],
    ['a remark', `(play it slowly)\n\n${SHEET_IN_G}`],
    ['a lyric that starts like a field', `Tempo de voltar pra casa\n${SHEET_IN_G}`],
  ])('text that starts with %s has no title and loses no line', (_, text) => {
    const draft = importSongText(text);

    expect(draft.title).toBeUndefined();
    expect(draft.body).toBe(text);
  });

  test('an artist named Tom is not a key', () => {
    expect(importSongText(`Maré Alta\nTom Ribeiro\n\n${SHEET_IN_G}`).artistName).toBe('Tom Ribeiro');
  });

  test('a file without a title takes its file name', () => {
    expect(importFirstSong('Rain_Road.txt', SHEET_IN_G).title).toBe('Rain Road');
  });
});

describe('key and capo of a sheet in G shapes', () => {
  test.each([
    ['Tom: G', 'G', 0],
    ['Tom: Sol maior', 'G', 0],
    ['Key of G\nNo capo', 'G', 0],
    ['Key: A\nCapo 2', 'A', 2],
    ['Key: A\nCapo: II', 'A', 2],
    ['Key: A\nCapo on the 2nd fret.', 'A', 2],
    ['Key: A | Capo: 2', 'A', 2],
    ['Key: A (Capo 2)', 'A', 2],
    ['*Tom:* A\n(Capotraste na 2ª casa)', 'A', 2],
    ['Tom: Bb (forma dos acordes no tom de G)\nCapotraste na 3ª casa', 'Bb', 3],
    ['Tom: F# (com forma de G)', 'F#', -1],
  ])('%j is %s with capo %i', (header, originalKey, writtenCapoFret) => {
    expect(importSongText(`${header}\n\n${SHEET_IN_G}`)).toMatchObject({
      originalKey,
      writtenCapoFret,
      isKeySuggested: false,
      body: SHEET_IN_G,
    });
  });

  test('the chords overrule a key that names the shapes', () => {
    expect(importSongText(`Key: G\nCapo 2\n${SHEET_IN_G}`)).toMatchObject({
      originalKey: 'A',
      writtenCapoFret: 2,
    });
  });

  test('with no declared key, the detected key plus the capo is suggested', () => {
    expect(importSongText(`Capo 3\n${SHEET_IN_G}`)).toMatchObject({
      originalKey: 'Bb',
      isKeySuggested: true,
    });
  });

  test("the capo under Cifra Club's fingerings heading is read", () => {
    const text = `${SHEET_IN_G}\n\n----------------- Acordes -----------------\nCapotraste na 2ª casa`;

    expect(importSongText(text).writtenCapoFret).toBe(2);
  });

  test('a capo that is suggested after the song is not read', () => {
    expect(importSongText(`${SHEET_IN_G}\n\nFor a higher voice\nCapo 5`).writtenCapoFret).toBe(0);
  });
});

describe('other header lines', () => {
  test.each(['BPM: 96', '96 bpm', 'Andamento: 96,2', 'Key - G | Tempo - 96 | Time - 4/4'])(
    '%j gives the tempo',
    (header) => {
      expect(importSongText(`${header}\n${SHEET_IN_G}`)).toMatchObject({ bpm: 96, body: SHEET_IN_G });
    },
  );

  test.each(['Afinação: E A D G B E', 'BPM: 900', 'Key: unknown', 'Capo 2 (live version)', 'Album: Harbour'])(
    '%j stays in the body',
    (line) => {
      expect(importSongText(`Rain Road\n\n${line}\n${SHEET_IN_G}`).body).toBe(`${line}\n${SHEET_IN_G}`);
    },
  );

  test('a second, different key stays in the body', () => {
    expect(importSongText(`Tom: G\nTom: A\n${SHEET_IN_G}`).body).toBe(`Tom: A\n${SHEET_IN_G}`);
  });
});

describe('markup', () => {
  test.each([
    ["Ultimate Guitar's tags", '[tab][ch]G[/ch]   [ch]D[/ch]\nCafé frio[/tab]'],
    ["WhatsApp's backticks", '```G   D\nCafé frio```'],
    ['no-break and zero-width spaces', 'G\u00a0\u00a0\u00a0\u200bD\nCafé frio'],
    ['decomposed accents', 'G   D\nCafe\u0301 frio'],
  ])('text with %s gives the plain sheet', (_, text) => {
    expect(importSongText(text).body).toBe('G   D\nCafé frio');
  });

  test('a [tab] label that is never closed stays', () => {
    expect(importSongText('[tab]\nE|--0--3--|').body).toBe('[tab]\nE|--0--3--|');
  });

  test('the first chord line keeps its indent', () => {
    expect(importSongText('\n     G\nCafé frio').body).toBe('     G\nCafé frio');
  });
});

describe('Planning Center', () => {
  test('a note in braces becomes a comment', () => {
    expect(importSongText('{Drums come in}\n[G]Rain').body).toBe('{comment: Drums come in}\n[G]Rain');
  });

  test('layout codes are removed', () => {
    expect(importSongText('[G]Rain\nCOLUMN_BREAK\n<b>[C]Road</b>\nPAGE_BREAK').body).toBe(
      '[G]Rain\n\n[C]Road',
    );
  });
});

describe('limits', () => {
  test('blank text is refused', () => {
    expect(() => importSongText(' \n')).toThrow(expect.objectContaining({ code: 'empty' }));
  });

  test('a body at the limit is accepted', () => {
    expect(importSongText('x'.repeat(LIMITS.songBodyLength)).body).toHaveLength(LIMITS.songBodyLength);
  });

  test.each([1, 1_000_000])('a body %i past the limit is refused', (excess) => {
    expect(() => importSongText('x'.repeat(LIMITS.songBodyLength + excess))).toThrow(
      expect.objectContaining({ code: 'bodyTooLong', limit: LIMITS.songBodyLength }),
    );
  });

  test('any header gives fields that the protocol accepts', () => {
    const name = fc.constantFrom(
      'title',
      'artist',
      'key',
      'capo',
      'tempo',
      'time',
      'duration',
      'tags',
      'url',
    );
    const value = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
      fc.integer({ min: -20, max: 400 }).map(String),
      fc.constantFrom('G', 'A#', 'Dbm', 'E#', '0/4', '7/8', '99:59:59', 'https://'),
    );
    const line = fc
      .tuple(name, value, fc.boolean())
      .map(([label, text, isDirective]) => (isDirective ? `{${label}: ${text}}` : `${label}: ${text}`));

    fc.assert(
      fc.property(fc.array(line), (lines) => {
        const fields = convertDraftToSongFields(
          importFirstSong('song.txt', [...lines, SHEET_IN_G].join('\n').replaceAll('\0', '')),
          null,
        );

        expect(songFieldsSchema.parse(fields)).toEqual(fields);
      }),
      { seed: 1 },
    );
  });
});
