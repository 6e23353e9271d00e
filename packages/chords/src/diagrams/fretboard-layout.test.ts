import { getFretboardLayout } from './fretboard-layout.ts';

function buildFingering(frets) {
  const fingerPositions = frets.flatMap((fret, index) =>
    fret ? { finger: index + 1, fret, firstStringIndex: index, lastStringIndex: index } : [],
  );
  return { frets, fingerPositions };
}

test.each([
  [[0, 0, 0, 0], 1],
  [[4, 2, 3, 4], 1],
  [[5, 4, 3, 5], 3],
  [[0, 7, 8, 7], 7],
])('the diagram of frets %j starts at fret %i', (frets, expected) => {
  expect(getFretboardLayout(buildFingering(frets), false).startFret).toBe(expected);
});

test('a shape that covers five frets stays inside the grid', () => {
  const layout = getFretboardLayout(buildFingering([3, 2, 1, 5]), false);

  expect(layout.getFretY(5)).toBeLessThan(layout.bottom);
});

test.each([
  ['left', false],
  ['right', true],
])('the first string is at the %s edge when isLeftHanded is %s', (edge, isLeftHanded) => {
  const layout = getFretboardLayout(buildFingering([0, 0, 0, 3]), isLeftHanded);

  expect(layout.getStringX(0)).toBe(layout[edge]);
});
