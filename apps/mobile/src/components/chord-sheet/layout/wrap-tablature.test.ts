import { buildDisplayLines, parseSheet } from '@setlist/chords';

import { wrapTablature } from './wrap-tablature.ts';

function wrapLines(lines: string[], maxColumnCount: number, splitsWideBars = false) {
  const [block] = buildDisplayLines(parseSheet(lines.join('\n')));
  if (block.kind !== 'tablature') throw new Error(`expected tablature, received ${block.kind}`);
  return wrapTablature(block.lines, maxColumnCount, splitsWideBars);
}

function formatStaves(...parameters: Parameters<typeof wrapLines>) {
  return wrapLines(...parameters).map((staff) => staff.map(({ text }) => text));
}

const TWO_BARS = ['e|--0--2--|--3-----|', 'B|-----1--|-----0--|'];

test('a staff wraps after a bar line, and repeats its string names', () => {
  expect(formatStaves(TWO_BARS, 16)).toEqual([
    ['e|--0--2--|', 'B|-----1--|'],
    ['e|--3-----|', 'B|-----0--|'],
  ]);
});

test('a chord stays over its note', () => {
  const [, [chordLine]] = wrapLines(['    G        C', ...TWO_BARS], 16);

  expect(chordLine.symbols).toMatchObject([{ name: 'C', column: 4 }]);
});

test('a bar that is too wide stays whole', () => {
  expect(formatStaves(TWO_BARS, 8).map(([line]) => line)).toEqual(['e|--0--2--|', 'e|--3-----|']);
});

test('with splitsWideBars, a bar breaks between notes and never inside one', () => {
  const staves = formatStaves(['e|--0--12h14--3--|', 'B|---------------|'], 10, true);

  expect(staves.map(([line]) => line)).toEqual(['e|--0--', 'e|12h14--', 'e|3--|']);
});

test('padding after the last note makes no staff', () => {
  expect(formatStaves(['e|--0-----------|', 'B|----1---------|'], 10, true)).toHaveLength(1);
});
