import { undoPeriodShortcut } from './period-shortcut.ts';

test('two spaces after a chord stay two spaces', () => {
  expect(undoPeriodShortcut('Walking\nG \nDown', 'Walking\nG. \nDown')).toBe('Walking\nG  \nDown');
});

test('a space after a chord that becomes a period is restored', () => {
  expect(undoPeriodShortcut('G ', 'G.')).toBe('G ');
});

test('a period and a space that arrive after the first space was deleted become two spaces', () => {
  expect(undoPeriodShortcut('G\nDown', 'G. \nDown')).toBe('G  \nDown');
});

test('the shortcut still works in lyrics', () => {
  expect(undoPeriodShortcut('Walking down ', 'Walking down. ')).toBe('Walking down. ');
});

test('pasted text that starts with a period is kept', () => {
  expect(undoPeriodShortcut('G D', 'G... D')).toBe('G... D');
});
