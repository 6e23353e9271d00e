import { findCurrentSectionIndex } from './current-section.ts';

const sections = [{ startIndex: 2 }, { startIndex: 10 }, { startIndex: 20 }];

test('the heading of a sheet counts as its first section', () => {
  expect(findCurrentSectionIndex(sections, { start: 0, end: 8 }, 0)).toBe(0);
});

test('after a scroll, the section at the top is current', () => {
  expect(findCurrentSectionIndex(sections, { start: 12, end: 22 }, 0)).toBe(1);
});

test('after a jump, the chosen section is current although it is not at the top', () => {
  expect(findCurrentSectionIndex(sections, { start: 0, end: 30 }, 20)).toBe(2);
});
