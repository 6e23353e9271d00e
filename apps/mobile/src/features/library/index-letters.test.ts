import { listIndexLetters } from './index-letters.ts';

const buildInitials = (songCount: number, ...values: string[]) =>
  values.map((value) => ({ value, songCount }));

test('each letter points at its first song, after the numbers', () => {
  expect(listIndexLetters(buildInitials(20, '0', 'a', 'r', 'ж'))).toEqual([
    { label: '#', rowIndex: 0 },
    { label: 'A', rowIndex: 20 },
    { label: 'R', rowIndex: 40 },
  ]);
});

test('a short list has no index', () => {
  expect(listIndexLetters(buildInitials(5, 'a', 'r'))).toEqual([]);
});
