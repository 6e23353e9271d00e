import { orderSheet, parseSheet } from '@setlist/chords';
import { LIMITS } from '@setlist/protocol';

import { applyOrderEdit, listPlayedNames, type OrderEdit } from './order-edits.ts';

const names = ['Intro', 'Verse', 'Chorus'];

test.each<[OrderEdit, string[], number | undefined]>([
  [{ type: 'add', name: 'Bridge' }, ['Intro', 'Verse', 'Bridge', 'Chorus'], 2],
  [{ type: 'repeat' }, ['Intro', 'Verse', 'Verse', 'Chorus'], 2],
  [{ type: 'move', step: -1 }, ['Verse', 'Intro', 'Chorus'], 0],
  [{ type: 'move', step: 1 }, ['Intro', 'Chorus', 'Verse'], 2],
  [{ type: 'remove' }, ['Intro', 'Chorus'], undefined],
])('%j applies at the selected section', (edit, expectedNames, selectedIndex) => {
  expect(applyOrderEdit({ names, selectedIndex: 1 }, edit)).toEqual({ names: expectedNames, selectedIndex });
});

test('with no selection, a section is added at the end', () => {
  const state = applyOrderEdit({ names, selectedIndex: undefined }, { type: 'add', name: 'Verse' });

  expect(state.names).toEqual([...names, 'Verse']);
});

test('a full order takes no more sections', () => {
  const state = { names: Array.from({ length: LIMITS.sectionsPerOrder }, () => 'Verse'), selectedIndex: 0 };

  expect(applyOrderEdit(state, { type: 'repeat' })).toBe(state);
});

test('the written order has one name for each repeat', () => {
  const sheet = orderSheet(parseSheet('[Chorus]\n[C]Pour\n\n[Verse]\n[G]Walk\n\n[Chorus 2x]'));

  expect(listPlayedNames(sheet)).toEqual(['Chorus', 'Verse', 'Chorus', 'Chorus']);
});
