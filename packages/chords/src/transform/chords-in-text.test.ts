import { formatSheet, listChords, listFlaggedTokens, parseSheet, transposeSheet } from '../index.ts';

const transposeBody = (body, options) =>
  formatSheet(transposeSheet(parseSheet(body), { semitones: 2, ...options }));

describe.each([
  ['Intro (com capo): C G Am F', 'Intro (com capo): D A Bm G'],
  ['Intro (com capo): C', 'Intro (com capo): D'],
  ['Intro (drop D): D G A D', 'Intro (drop D): E A B E'],
  ['Sobe o tom: D A C G', 'Sobe o tom: E B D A'],
  ['Key change, last time: D G', 'Key change, last time: E A'],
  ['G  C   drums come in here', 'A  D   drums come in here'],
  ['G\tC\tdrums come in here', 'A       D       drums come in here'],
  ['G C - drums come in here', 'A D - drums come in here'],
  ['G7 <- let this one ring', 'A7 <- let this one ring'],
  ['Am   drums come in here', 'Bm   drums come in here'],
  ['G  C   A bateria entra aqui', 'A  D   A bateria entra aqui'],
  ['G  C   last time end on D7', 'A  D   last time end on E7'],
  ['G  C   then go to part B', 'A  D   then go to part B'],
  ['[Solo] G  C   drums come in here', '[Solo] A  D   drums come in here'],
  ['Am  só voz', 'Bm  só voz'],
  ['[E hold] home', '[F# hold] home'],
  ['home [G riff] again', 'home [A riff] again'],
  ['[Hold C]', '[Hold D]'],
  ['Am hold', 'Bm hold'],
  ['C-Hold', 'D-Hold'],
  ['G  C-ring  D', 'A  D-ring  E'],
  ['[C-Hold]', '[D-Hold]'],
  ['home [Am7-ring] again', 'home [Bm7-ring] again'],
  ['[G let ring]home', '[A let ring]home'],
  ['[C (hold)]', '[D (hold)]'],
  ['[Intro: G D]', '[Intro: A E]'],
  ['{c: Am7}', '{c: Bm7}'],
  ['{c: G}', '{c: A}'],
  ['{c: G (hold)}', '{c: A (hold)}'],
  ['{c: hold A for two bars}', '{c: hold B for two bars}'],
  ['{ci: Termina em G.}', '{ci: Termina em A.}'],
  ['{highlight: Play D/F# twice}', '{highlight: Play E/G# twice}'],
  ['Tom: C', 'Tom: D'],
  ['KEY:Em\r', 'KEY:F#m\r'],
  ['Key of G', 'Key of A'],
  ['Tom - Sol menor', 'Tom - Am'],
  ['Tonalidade: F# (capo 2)', 'Tonalidade: Ab (capo 2)'],
  ['Capo 2 | Tom: G', 'Capo 2 | Tom: A'],
  ['Tom: Bb (forma dos acordes no tom de G)', 'Tom: C (forma dos acordes no tom de A)'],
  ['Sobe o tom: D', 'Sobe o tom: E'],
  ['[Tom: C]', '[Tom: D]'],
  ['{c: Key: C}', '{c: Key: D}'],
])('%j', (body, expected) => {
  test(`shifted by 2 is ${JSON.stringify(expected)}`, () => {
    expect(transposeBody(body)).toBe(expected);
  });

  test('has no flags', () => {
    expect(listFlaggedTokens(parseSheet(body))).toEqual([]);
  });
});

test.each([
  '[B Section]',
  '[A - Verse]',
  '[A cappella]',
  '[Em seguida]',
  'D--5v--\nA--7^9-',
  'E|-|\nA|-|',
  '[Chorus B x2]',
  '{c: A cappella}',
  '{c: VOZ E PIANO}',
  '{c: back to part B}',
  '{c: Drop D}',
  '{c: D.C. al Coda}',
  '{c: Original key G}',
  '{c: A}\n{c: B}\n{c: A}\n{c: C (2x)}',
  'Title: A E',
  'Tom original: G',
  'Original Key: G',
  'Tom: A vida passa',
  'We sing it in the key of C',
])('%j is not transposed', (body) => {
  expect(transposeBody(body)).toBe(body);
});

test('a typed key is spelled as the chords are', () => {
  expect(transposeBody('Tom: C\nC', { writtenKey: 'C', semitones: 6, preferFlats: true })).toBe(
    'Tom: Gb\nGb',
  );
});

test.each([
  ['G D e volta', 'G D', 0],
  ['then play Am7 - D7 until the end', 'Am7 - D7', 10],
  ['G7 drums come in here', 'G7', 0],
  ['# Am7', 'Am7', 2],
  ['# G D Em', 'G D Em', 2],
])('%j is flagged as chords that are not read', (body, text, col) => {
  expect(listFlaggedTokens(parseSheet(body))).toEqual([{ text, lineIndex: 0, col, isUnread: true }]);
});

test.each(['E A VIDA', 'Plan B is home', 'C is for candle'])('the lyric %j is not flagged', (body) => {
  expect(listFlaggedTokens(parseSheet(body))).toEqual([]);
});

test.each([
  ['D-', ['m']],
  ['Bb-  F', ['m', 'maj']],
  ['|D-|(F#-)', ['m', 'm']],
  ['[D-]home', ['m']],
  ['G-D-', ['maj', 'maj']],
  ['G---', ['maj']],
  ['C-Hold', ['maj']],
  ['G- D- Em- C', ['maj', 'maj', 'm', 'maj']],
])('the chords of %j have the qualities %j', (body, expected) => {
  expect(listChords(parseSheet(body)).map((chord) => chord.quality)).toEqual(expected);
});
