import { extractSearchText, listJoinedSpellings } from './search-text.ts';

test.each([
  ['cora-ção', ['coração']],
  ['sau - da - de', ['saudade']],
  ['sau- da -de', ['saudade']],
  ['d’água', ['dágua']],
  ['a...mor', ['amor']],
  ['cora-ção - meu', ['coração - meu', 'coraçãomeu']],
  ['Vento leve, enfim.', []],
])('the joined spellings of %j are %j', (text, expected) => {
  expect(listJoinedSpellings(text)).toEqual(expected);
});

test('the search text has each joined spelling once, after the lyrics', () => {
  expect(extractSearchText('[C]cora-[G]ção\ncora-ção\nmar')).toBe('cora-ção\ncora-ção\nmar\ncoração');
});
