import { formatSheet, listFlaggedTokens, parseSheet, transposeSheet } from '../index.ts';

const getKinds = (body) => parseSheet(body).map((line) => line.kind);
const transposeBody = (body) => formatSheet(transposeSheet(parseSheet(body), { semitones: 2 }));

test.each([
  'E A VIDA',
  'E A Vida',
  'E EM MIM',
  'E A PONTE',
  'I AM A',
  'E   A   VIDA',
  'A     vida passa',
  'Em   paz',
  'A - mor',
  'A-mor',
  'G   L   O   W',
  'Outro',
  'OUTRO',
  'Outro...',
  'Final',
  'Primeira parte',
  'The lantern swings (or: Am7)',
  'Vento leve (2ª vez: G7)',
  'Ela me disse: E',
])('%j under a chord line is a lyric', (text) => {
  expect(parseSheet(`C    G\n${text}`)[1]).toEqual({ kind: 'lyrics', text, tokens: [] });
});

test.each(['E A VIDA', 'A  vida passa', 'The lantern swings (or: Am7)', 'C - Amém', 'B-side'])(
  '%j with no neighbours is a lyric',
  (text) => {
    expect(getKinds(text)).toEqual(['lyrics']);
  },
);

test.each(['Am Em slowly', 'A  E   drums come in', 'E  Riff 1', 'A E', 'Sobe o tom: D A'])(
  '%j under a chord line is a chord line',
  (text) => {
    expect(getKinds(`C    G\n${text}`)).toEqual(['chords', 'chords']);
  },
);

test('an ambiguous label inside a stanza is a lyric', () => {
  expect(getKinds('Um dia\nOutro\nMais um')).toEqual(['lyrics', 'lyrics', 'lyrics']);
});

test.each([
  ['after a blank line', 'C G\n\nOutro'],
  ['between lyrics and chords', 'Vento leve\nOutro\nC G'],
  ['after the chords of a solo', '[Solo]\nC G\nOutro'],
  ['after a labelled progression', 'Intro: C G\nOutro'],
  ['with a colon under a chord line', 'C G\nOutro:'],
])('Outro is a label %s', (_name, body) => {
  expect(parseSheet(body).find((line) => line.text.startsWith('Outro')).kind).toBe('section');
});

test('a label that is never sung stays a label under a chord line', () => {
  expect(getKinds('C G\nChorus')).toEqual(['chords', 'section']);
});

describe.each([
  'A|---|',
  'G|*-----*|',
  'B|--<12>--|',
  'G|-7^9-|',
  'D|5v---|',
  'B|3h5p3|',
  'G-<12>-',
  'A---',
  'D:*--5v--*',
  'G|7B9r7--|',
  '|o-[12]-o|',
])('a staff with the string %s', (text) => {
  const bodies = [`${text}\ne|--0--3--|`, `e|--0--3--|\n${text}\n${text}`];

  test('is all tablature', () => {
    expect(new Set(bodies.flatMap(getKinds))).toEqual(new Set(['tablature']));
  });

  test('is not transposed', () => {
    expect(bodies.map(transposeBody)).toEqual(bodies);
  });

  test('has no flags', () => {
    expect(bodies.flatMap((body) => listFlaggedTokens(parseSheet(body)))).toEqual([]);
  });
});

test.each(['G------C------', 'G---- C----', '| G | C |', 'G', 'D-'])(
  '%j above a staff is a chord line',
  (text) => {
    expect(getKinds(`${text}\ne|--0--3--|`)).toEqual(['chords', 'tablature']);
  },
);

test('a hyphenated word under a staff is a lyric', () => {
  expect(getKinds('e|--0--3--|\nE--ter--no')).toEqual(['tablature', 'lyrics']);
});
