import { findFingerings, parseChord } from '../index.ts';

function findShapes(symbol, instrument, dialect = 'international') {
  return findFingerings(parseChord(symbol)!, { instrument, dialect }).map(({ frets }) =>
    frets.map((fret) => fret ?? 'x').join(''),
  );
}

// prettier-ignore
const FIRST_SHAPES = {
  guitar: {
    C: 'x32010', A: 'x02220', G: '320003', E: '022100', D: 'xx0232', Am: 'x02210', Em: '022000', Dm: 'xx0231',
    F: '133211', Bb: 'x13331', B: 'x24442', Bm: 'x24432', Cm: 'x35543', Gm: '355333', 'F#m': '244222',
    A7: 'x02020', B7: 'x21202', C7: 'x32310', G7: '320001', Am7: 'x02010', Dm7: 'xx0211',
    Cmaj7: 'x32000', Fmaj7: 'xx3210', Dsus4: 'xx0233', Asus2: 'x02200', E5: '022xxx', G5: '355xxx',
    'D/F#': '2x0232', 'G/B': 'x20003', 'C/E': '032010',
    'Gm7(b5)': '3x332x', 'Cm7(b5)': 'x3434x', 'Bm7(b5)': 'x2323x', 'Em7(b5)': 'xx2333', Gdim7: '3x232x',
  },
  ukulele: {
    C: '0003', D: '2220', F: '2010', G: '0232', A: '2100', Bb: '3211', Am: '2000', Bm: '4222', Dm: '2210',
    Em: '0432', C7: '0001', E7: '1202', G7: '0212', Am7: '0000',
  },
  cavaquinho: {
    C: '2012', D: '4234', E: '2102', F: '3213', G: '5435', A: '2222', Am: '2212', Bm: '4434', Dm: '3233',
    Em: '5455', E7: '2100',
  },
};

describe.each(Object.entries(FIRST_SHAPES))('on %s', (instrument, shapesBySymbol) => {
  test.each(Object.entries(shapesBySymbol))('the first shape of %s is %s', (symbol, expected) => {
    expect(findShapes(symbol, instrument)[0]).toBe(expected);
  });
});

test.each([
  ['A9', 'x02200'],
  ['C7+', 'x32000'],
  ['D#º', 'xx1212'],
])('the first guitar shape of a brazilian %s is %s', (symbol, expected) => {
  expect(findShapes(symbol, 'guitar', 'brazilian')[0]).toBe(expected);
});

test('offers the barre shape as an alternative to an open shape', () => {
  expect(findShapes('G', 'guitar')).toContain('355433');
});

test('offers the four-string F as an alternative to the full barre', () => {
  expect(findShapes('F', 'guitar')).toContain('xx3211');
});

test('omits a shape that only mutes a treble string of a better one', () => {
  expect(findShapes('C', 'guitar')).not.toContain('x3201x');
});

test('returns no shape if the defining notes outnumber the strings', () => {
  expect(findShapes('C7(b9,#11,13)', 'ukulele')).toEqual([]);
});
