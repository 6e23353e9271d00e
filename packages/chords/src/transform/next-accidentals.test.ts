import { getNextAccidentals, parseSheet } from '../index.ts';

function listTapResults(body, options, tapCount) {
  const results = [];
  let { accidentals } = options;
  while (results.length < tapCount) {
    accidentals = getNextAccidentals(parseSheet(body), { ...options, accidentals });
    results.push(accidentals);
  }
  return results;
}

test('a sheet with both accidentals returns to as written at the third tap', () => {
  expect(listTapResults('F#m7(b5) Bb7M', { originalKey: 'Am' }, 3)).toEqual(['flats', 'sharps', undefined]);
});

test('a sheet with one accidental returns to as written at the second tap', () => {
  expect(listTapResults('Bb C', { originalKey: 'C' }, 2)).toEqual(['sharps', undefined]);
});

test('a shifted sheet alternates', () => {
  expect(listTapResults('C G', { originalKey: 'C', transpose: 2 }, 3)).toEqual(['flats', 'sharps', 'flats']);
});

test('a respelled sheet in a flat key returns to as written', () => {
  expect(listTapResults('F D/F#', { originalKey: 'F', accidentals: 'sharps' }, 1)).toEqual([undefined]);
});

test('a sheet shifted to a flat key keeps its choice', () => {
  expect(listTapResults('C', { originalKey: 'C', transpose: 5, accidentals: 'sharps' }, 1)).toEqual([
    'sharps',
  ]);
});
