import { convertSheetToDegrees, formatSheet, parseSheet, transposeSheet } from '../index.ts';

const transposeBody = (body, options) => formatSheet(transposeSheet(parseSheet(body), options));

test.each([
  [
    'shifts the root and the bass',
    'G D/F# Em7 C(add9)',
    { writtenKey: 'G', semitones: 2 },
    'A E/G# F#m7 D(add9)',
  ],
  ['spells a flat key with flats', 'F  Bb', { writtenKey: 'F', semitones: -2 }, 'Eb Ab'],
  [
    'follows preferFlats in a sharp key',
    'D  Em',
    { writtenKey: 'D', semitones: 2, preferFlats: true },
    'E  Gbm',
  ],
  ['uses sharps with no key', 'D  G', { semitones: 1 }, 'D# G#'],
  [
    'keeps the spelling with no net shift',
    'A# Eb',
    { writtenKey: 'F', semitones: 12, preferFlats: true },
    'A# Eb',
  ],
  ['shifts inline chords', 'lan[G]tern [C D]', { writtenKey: 'G', semitones: 1 }, 'lan[Ab]tern [Db Eb]'],
  [
    'respells after a key change',
    '[E]\n{key: Db}\n[Db]',
    { writtenKey: 'C', semitones: 2 },
    '[F#]\n{key: Eb}\n[Eb]',
  ],
  ['shifts a progression in a comment', '{c: Intro: G D}', { semitones: 2 }, '{c: Intro: A E}'],
  ['keeps a rehearsal mark in a comment', '{c: A}', { semitones: 2 }, '{c: A}'],
  ['keeps an altered fifth apart from the new root', 'F#b5', { semitones: 1 }, 'G(b5)'],
  ['keeps columns when names shrink', 'C#m F# B', { semitones: 1 }, 'Dm  G  C'],
  ['keeps marks attached', '(C-D)2x\r', { semitones: 1 }, '(C#-D#)2x\r'],
  [
    'pads between words when chords would touch',
    'C D     E\nO vento leve',
    { semitones: 1 },
    'C# D#    F\nO  vento leve',
  ],
  ['pads inside a word when chords would touch', 'Am G\nventania', { semitones: 1 }, 'A#m G#\nven-tania'],
  ['adds no padding after the lyrics', 'C    C D\nMar', { semitones: 1 }, 'C#   C# D#\nMar'],
])('%s', (_name, body, options, expected) => {
  expect(transposeBody(body, options)).toBe(expected);
});

test('rejects a shift that is not an integer', () => {
  expect(() => transposeBody('G', { semitones: 0.5 })).toThrow('semitones must be an integer, received 0.5');
});

describe('degrees', () => {
  test.each([
    ['G D/F# Em7 C(add9)', 'G', '1 5/7 6m7 4(add9)'],
    ['G7', 'C', '57'],
    ['A-7 Dmin', 'C', '6m7 2m'],
  ])('%s in %s is %s', (body, key, expected) => {
    const [line] = convertSheetToDegrees(parseSheet(body), key);

    expect(line.tokens.map((token) => token.text).join(' ')).toBe(expected);
  });

  test('a token separates its degree, suffix and bass', () => {
    const [line] = convertSheetToDegrees(parseSheet('G7/B'), 'C');

    expect(line.tokens[0].degree).toEqual({ root: '5', suffix: '7', bass: '7' });
  });

  test('chords stay as they are until a key is known', () => {
    const lines = convertSheetToDegrees(parseSheet('[G]\n{key: D}\n[G]'), undefined);

    expect(formatSheet(lines)).toBe('[G]\n{key: D}\n[4]');
  });
});
