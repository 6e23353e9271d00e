import { getNotesPreview } from './notes-preview.ts';

test('short notes are returned unchanged', () => {
  expect(getNotesPreview('Pier stage.\nLoad in at 5.')).toBe('Pier stage.\nLoad in at 5.');
});

test('notes are cut after two lines', () => {
  expect(getNotesPreview('Amp\nCapo\nCables\nStand\nTuner')).toBe('Amp\nCapo…');
});

test('a long paragraph is cut between two words', () => {
  expect(getNotesPreview('cables '.repeat(30))).toBe(`${'cables '.repeat(12).trimEnd()}…`);
});

test('text with no space is cut between two code points', () => {
  expect(getNotesPreview('🎸'.repeat(200))).toBe(`${'🎸'.repeat(90)}…`);
});
