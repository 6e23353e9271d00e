import { formatChord, getInlineLyrics, listChords, listFlaggedTokens, parseSheet } from '../index.ts';

const parseFirstLine = (text) => parseSheet(text)[0];
const getKinds = (body) => parseSheet(body).map((line) => line.kind);
const getSymbols = (body) => listChords(parseSheet(body)).map(formatChord).join(' ');
const getFlaggedTexts = (body) => listFlaggedTokens(parseSheet(body)).map((token) => token.text);

describe.each([
  ['G D/F# Em7 C(add9)', 'G D/F# Em7 C(add9)'],
  ['|: G | D | % :|', 'G D'],
  ['|G///|D/F#///|', 'G D/F#'],
  ['G-D-Em-C9-', 'G D Em C9-'],
  ['C- G7- D', 'C- G7 D'],
  ['G------C------', 'G C'],
  ['|G-------|C-------|', 'G C'],
  ['G, D, Em.', 'G D Em'],
  ["G*  C**  D'", 'G C D'],
  ['(G  D7(9))x2', 'G D7(9)'],
  ['G(2x)', 'G'],
  ['G (x4)', 'G'],
  ['G D 2 vezes', 'G D'],
  ['N.C.  G', 'G'],
  ['G C D.S.', 'G C'],
  ['Am7D7', 'Am7 D7'],
  ['G/Dm', 'G Dm'],
  ['G (let it ring)', 'G'],
  ['G(hold)', 'G'],
  ['G (A capella)', 'G'],
  ['G D (last time end on C)', 'G D C'],
  ['E  Riff 1', 'E'],
  ['G e D', 'G D'],
  ['G D C then again', 'G D C'],
  ['[Intro] Am', 'Am'],
  ['Intro: A', 'A'],
  ['Intro A', 'A'],
  ['Intro - G D', 'G D'],
  ['Primeira Parte G D', 'G D'],
  ['Solo de guitarra: Am G', 'Am G'],
  ['G [C] D', 'G C D'],
  ['D A D G A D', 'D A D G A D'],
  ['\ufeffG\tC\u00a0D\u200b Em\r', 'G C D Em'],
])('the chord line %j', (text, expectedSymbols) => {
  test(`has the chords ${expectedSymbols}`, () => {
    expect(getKinds(text)).toEqual(['chords']);
    expect(getSymbols(text)).toBe(expectedSymbols);
  });

  test('has no flags', () => {
    expect(getFlaggedTexts(text)).toEqual([]);
  });
});

test.each([
  'E a',
  'A ponte',
  'Em paz',
  'A FACE DO RIO',
  'Am I',
  'A-ha',
  'Hm Hm',
  'Do Do Do',
  '(A minha rua)',
  'Gate B12',
  'Em 1990 choveu',
  'G D e volta',
  'Ela me disse:',
  'final',
  'Tom: G',
  'Key: Bb (capo 3)',
  'Capo 2',
  'D.C. al Coda',
])('%j is text', (text) => {
  expect(parseFirstLine(text)).toEqual({ kind: 'lyrics', text, tokens: [] });
});

test.each([
  'e|--3--5--|',
  'E|-------|',
  'E-------',
  'Eb|-0h2p0-|',
  'G:--2--2',
  'E |- - 3 - - 5 - -|',
  'E|–––3–––|',
  'Riff: E|--3--5--|',
  'Tuning: D A D G A D',
  'Afinação: Eb Ab Db Gb Bb Eb',
  'E A D G B E',
  'E-A-D-G-B-e',
  'D = xx0232',
  'Bb = P3 3 3 3',
  '[G] = 320003',
  'G (320003)',
  'C x-3-2-0-1-0',
  'G 320003  C x32010',
])('%j is tablature, with no chords and no flags', (text) => {
  expect(parseFirstLine(text)).toEqual({ kind: 'tablature', text, tokens: [] });
});

test.each(['a------mor', 'A-----mém', 'A----LE----LU----IA', 'ab------sent'])(
  '%j is a lyric, although its first syllable names a string',
  (text) => {
    expect(getKinds(`G\n${text}`)).toEqual(['chords', 'lyrics']);
  },
);

describe('a line that is only A, E or Em', () => {
  test('is a chord above lyrics', () => {
    expect(getKinds('G\nE\nvento leve')).toEqual(['chords', 'chords', 'lyrics']);
  });

  test('is a chord at the end of a progression', () => {
    expect(getKinds('G C D\nEm\n')).toEqual(['chords', 'chords', 'blank']);
  });

  test('is a lyric where chords and lyrics alternate', () => {
    expect(getSymbols('C\nvento leve\nG\nE\nD\nchuva fina')).toBe('C G D');
  });

  test('is a lyric under a chord when an ellipsis follows it', () => {
    expect(getKinds('G\nE...')).toEqual(['chords', 'lyrics']);
  });
});

describe('sections', () => {
  test.each([
    ['[Refrão]', 'Refrão', 'chorus'],
    ['[Bridge] x2', 'Bridge', 'bridge'],
    ['[Chorus A]', 'Chorus A', 'chorus'],
    ['[Tab - Intro]', 'Tab - Intro', 'tablature'],
    ['[Fim]', 'Fim', 'outro'],
    ['[Middle 8]', 'Middle 8', 'other'],
    ['[V1]', 'V1', 'other'],
    ['Verse 1:', 'Verse 1', 'verse'],
    ['Parte B', 'Parte B', 'verse'],
    ['1ª Parte', '1ª Parte', 'verse'],
    ['PRÉ-REFRÃO', 'PRÉ-REFRÃO', 'preChorus'],
    ['(Solo)', 'Solo', 'instrumental'],
    ['**Chorus**', 'Chorus', 'chorus'],
    ['----- Chorus -----', 'Chorus', 'chorus'],
  ])('%s is a label', (text, label, type) => {
    expect(parseFirstLine(text)).toEqual({ kind: 'section', text, tokens: [], section: { label, type } });
  });

  test.each([
    ['[Intro] G D', 'Intro', 'intro'],
    ['Solo: Em D', 'Solo', 'instrumental'],
    ['{soc}', '', 'chorus'],
    ['{start_of_verse label="Verse 2"}', 'Verse 2', 'verse'],
    ['{c: Refrão}', 'Refrão', 'chorus'],
  ])('%s starts a section', (text, label, type) => {
    expect(parseFirstLine(text).section).toEqual({ label, type });
  });
});

describe('ChordPro', () => {
  test.each([
    ['lan[G]tern [C][D]', 'G C D', 'lantern '],
    ['[G]A [C]E', 'G C', 'A E'],
    ['[G C]home', 'G C', 'home'],
    ['[(Am)]home', 'Am', 'home'],
    ['[*softly][N.C.]home', '', 'home'],
    ['[G]home [spoken part]', 'G', 'home [spoken part]'],
  ])('%s is an inline line', (text, expectedSymbols, expectedLyrics) => {
    expect(getSymbols(text)).toBe(expectedSymbols);
    expect(getInlineLyrics(parseFirstLine(text)).text).toBe(expectedLyrics);
  });

  test.each([
    ['{t: Rain Road}', 'title', 'Rain Road'],
    ['{Key D}', 'key', 'D'],
    [' {capo : 2}\r', 'capo', '2'],
    ['{eoc}', 'end_of_chorus', ''],
  ])('%j is a directive', (text, name, value) => {
    expect(parseFirstLine(text).directive).toEqual({ name, value });
  });

  test('a line that starts with # is a comment', () => {
    expect(getKinds('# G D Em')).toEqual(['comment']);
  });

  test('a tab block holds no chords', () => {
    expect(getSymbols('{sot}\nE A\n{eot}\nG')).toBe('G');
  });
});

describe('flags', () => {
  test.each([
    ['G D Cx9 Em', 'Cx9'],
    ['G  Cx9', 'Cx9'],
    ['G Amm', 'Amm'],
    ['G Gmja7', 'Gmja7'],
    ['G A7(13b', 'A7(13b'],
    ['G D Hm', 'Hm'],
    ['G D f#m', 'f#m'],
    ['[Cx9]', 'Cx9'],
    ['lan[Rb]tern', 'Rb'],
  ])('%s has the flag %s', (text, expected) => {
    expect(getFlaggedTexts(text)).toEqual([expected]);
  });

  test('a flag has its line index and column', () => {
    expect(listFlaggedTokens(parseSheet('[Intro]\nG  Cx9'))).toEqual([{ text: 'Cx9', lineIndex: 1, col: 3 }]);
  });

  test('the chords beside a flagged token are still read', () => {
    expect(getSymbols('G  Cx9')).toBe('G');
  });
});
