import { arrangeSheet, formatChord, listChords, parseSheet } from '@setlist/chords';

import { SHEET_IN_G, formatDisplay, importFirstSong } from '../../../test/fixtures.ts';
import { importSongText } from '../../index.ts';

test.each([
  '[12/03 19:42] Baixista: ',
  '[12/03/2026, 19:42:10] Ana Sample: ',
  '[7:42 PM, 3/12/2026] +55 11 90000-0000: ',
  '\u200e[3/12/26, 7:42:10\u202fPM] Ana: ',
  '[19:42] Ana: ',
  '12/03/2026 19:42 - Baixista: ',
  '3/12/26, 7:42 p.m. - Ana: ',
])("WhatsApp's prefix %j is removed from each message", (prefix) => {
  expect(importSongText(`${prefix}Barco Lento\nTom: G\n${prefix}${SHEET_IN_G}`)).toMatchObject({
    title: 'Barco Lento',
    isKeySuggested: false,
    body: SHEET_IN_G,
  });
});

test.each([
  'Ana, [12/03/2026 19:42]',
  'Ana Sample, [12 de mar de 2026 19:42]',
  'Ana, [Mar 12, 2026 at 7:42:10 PM]:',
])("Telegram's header %j is removed", (header) => {
  expect(importSongText(`${header}\nBarco Lento\nTom: G\n${SHEET_IN_G}`)).toMatchObject({
    title: 'Barco Lento',
    body: SHEET_IN_G,
  });
});

test.each([
  'From: Ana <ana@example.com>\nSent: Friday, March 13, 2026\nTo: band@example.com\nSubject: Sunday',
  '---------- Mensagem encaminhada ---------\nDe: Ana <ana@example.com>\nAssunto: Domingo',
])('the mail header %j is removed', (header) => {
  expect(importSongText(`${header}\n\nBarco Lento\nTom: G\n${SHEET_IN_G}`)).toMatchObject({
    title: 'Barco Lento',
    body: SHEET_IN_G,
  });
});

test('a label of a mail header stays when no address is with it', () => {
  expect(importSongText(`From: The Harbor Album\n\n${SHEET_IN_G}`).body).toContain('The Harbor Album');
});

test('a quoted sheet reads as the sheet itself', () => {
  const text = `Barco Lento\nTom: G\n\n${SHEET_IN_G}`;

  expect(importSongText(text.replace(/^/gm, '> '))).toEqual(importSongText(text));
});

describe('text copied from a page', () => {
  test.each([
    'Cifra: Principal (violão e guitarra)\nFavoritar Cifra\ntom:\nEm',
    '12.345 exibições\nSimplificar cifra\nAuto rolagem\nImprimir\nTom:\nEm',
    '1,234 views, added to favorites 56 times\nDifficulty: beginner\nKey:\nEm\nCapo:\nNo capo\nEdit\nTranspose',
  ])('%j gives the key and no lyrics', (controls) => {
    expect(importSongText(`Barco Lento\nTrio Aroeira\n${controls}\n\n${SHEET_IN_G}`)).toMatchObject({
      title: 'Barco Lento',
      artistName: 'Trio Aroeira',
      originalKey: 'Em',
      body: SHEET_IN_G,
    });
  });

  test('both keys are read from three lines', () => {
    expect(importSongText(`tom:\nA\n(forma dos acordes no tom de G)\n\n${SHEET_IN_G}`)).toMatchObject({
      originalKey: 'A',
      writtenCapoFret: 2,
      body: SHEET_IN_G,
    });
  });

  test('a chord above lyrics is not the value of an empty label', () => {
    expect(importSongText('Tom:\nG\nBarco lento na lagoa').body).toContain('G\nBarco lento');
  });
});

test.each([
  'Ada Sample\nCCLI Song # 1000001\n© 2020 Sample Songs\nCCLI License # 1000002',
  'CCLI Song #1000001\nAda Sample | Ben Sample\n© 2020 Sample Songs\nFor use solely with the Terms of Use.\nCCLI Licence No. 1000002',
  'Composição: Ada Sample',
])('the footer %j becomes comments', (footer) => {
  const song = importFirstSong('a.txt', `Morning Field\n\nChorus\nSing it low and sing it long\n\n${footer}`);

  expect(formatDisplay(song).slice(1)).toEqual([
    'lyrics: Sing it low and sing it long',
    'gap',
    ...footer.split('\n').map((line) => `comment: ${line}`),
  ]);
});

test.each([`Vento leva a minha proa${' '.repeat(120)}pra lá do mar`, 'vento leva a minha proa '.repeat(6)])(
  'lyrics with one long line are a song',
  (longLine) => {
    const text = `Trio Aroeira - Barco Lento\n\nBarco lento na lagoa\n${longLine}\nVou remando sem parar\nAté a noite chegar`;

    expect(importFirstSong('barco.txt', text).title).toBe('Barco Lento');
  },
);

test.each([
  ['a remark after the chords', 'G      C      drums come in here\nCopper kettle', ['A', 'D']],
  [
    'instructions in brackets',
    '[G]Copper [C-Hold]kettle\n[Am-Stop] Singing to the [D7 hold] grove',
    ['A', 'D', 'Bm', 'E7'],
  ],
  ['a capital O for diminished', 'G      G#O     Am\nBarco lento na lagoa', ['A', 'A#O', 'Bm']],
  [
    'labels that mention a capo or a key',
    'C   G\nBarco lento\nIntro (com capo): C Am\nSobe o tom: D A',
    ['D', 'A', 'D', 'Bm', 'E', 'B'],
  ],
  ['short tablature', 'G     C\nCopper kettle\n\ne|-3-|\nB|-0-|\nG|-0-|\nD|-0-|\nA|---|\nE|---|', ['A', 'D']],
  ['a lyric of note names in capitals', 'Am   F\nE A VIDA\nC        G\nSEGUE DEVAGAR', ['Bm', 'G', 'D', 'A']],
  ['a lyric that ends in a chord remark', 'G      C\nCopper kettle on the stove (or: Am7)', ['A', 'D']],
])('an imported sheet with %s transposes', (_, body, expectedChords) => {
  const { lines } = arrangeSheet(parseSheet(importSongText(`Key: G\n\n${body}`).body), {
    originalKey: 'G',
    transpose: 2,
  });

  expect(listChords(lines).map(formatChord)).toEqual(expectedChords);
});
