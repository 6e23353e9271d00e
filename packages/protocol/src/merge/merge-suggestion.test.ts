import { mergeSuggestion, type Sheet } from '../index.ts';

function buildSheet(chordLines: string[], originalKey = 'G', writtenCapoFret = 0): Sheet {
  const body = chordLines.map((chords, index) => `${chords}\nWalking down road number ${index}\n`).join('\n');
  return { body, originalKey, writtenCapoFret };
}

const baseSheet = buildSheet(['G    D', 'Em   C', 'G    D', 'C    G']);
const proposedSheet = buildSheet(['G    D', 'Em   Am7', 'G    D', 'C    G']);
const suggestion = { baseSheet, proposedSheet };

test('an unchanged song takes the proposal', () => {
  expect(mergeSuggestion(baseSheet, suggestion)).toMatchObject({ sheet: proposedSheet, hasConflict: false });
});

test("the owner's later edit of another line stays", () => {
  const current = buildSheet(['G    D', 'Em   C', 'G    D', 'C    G7']);

  expect(mergeSuggestion(current, suggestion)).toMatchObject({
    sheet: buildSheet(['G    D', 'Em   Am7', 'G    D', 'C    G7']),
    hasConflict: false,
  });
});

test('the proposal follows a rewrite in another key', () => {
  const current = buildSheet(['A    E', 'F#m  D', 'A    E', 'D    A'], 'A');

  expect(mergeSuggestion(current, suggestion)).toMatchObject({
    sheet: buildSheet(['A    E', 'F#m  Bm7', 'A    E', 'D    A'], 'A'),
    hasConflict: false,
  });
});

test('the proposal follows a rewrite for a capo, with the spelling of the written key', () => {
  const current = buildSheet(['F    C', 'Dm   Bb', 'F    C', 'Bb   F'], 'G', 2);

  expect(mergeSuggestion(current, suggestion).sheet).toEqual(
    buildSheet(['F    C', 'Dm   Gm7', 'F    C', 'Bb   F'], 'G', 2),
  );
});

test('an edit of the same line is a conflict, whose resolution keeps the edits of other lines', () => {
  const current = buildSheet(['G    D', 'Em   C9', 'G    D', 'C    G7']);

  expect(mergeSuggestion(current, suggestion)).toMatchObject({
    sheet: buildSheet(['G    D', 'Em   Am7', 'G    D', 'C    G7']),
    hasConflict: true,
  });
});

test('a proposal in another key conflicts with any later edit, and is never mixed with it', () => {
  const current = buildSheet(['G    D', 'Em   C', 'G    D', 'C    G7']);
  const transposed = buildSheet(['A    E', 'F#m  D', 'A    E', 'D    A'], 'A');

  expect(mergeSuggestion(current, { baseSheet, proposedSheet: transposed })).toMatchObject({
    sheet: transposed,
    hasConflict: true,
  });
});

test('a song that has the change already stays as it is', () => {
  expect(mergeSuggestion(proposedSheet, suggestion)).toMatchObject({
    sheet: proposedSheet,
    hasConflict: false,
  });
});
