import { buildDisplayLines, formatSymbol, parseSheet, type Bar } from '@setlist/chords';

import { layOutSheet } from './lay-out-sheet.ts';

function listBarRows(body: string, width = 350) {
  const { rows } = layOutSheet(buildDisplayLines(parseSheet(body)), { width, fontSize: 18, fontScale: 1 });
  return rows.flatMap(({ content }) => (content.kind === 'bars' ? content : []));
}

function formatBar({ symbols, startsRepeat, endsRepeat }: Bar) {
  return (startsRepeat ? ':' : '') + symbols.map(formatSymbol).join(' ') + (endsRepeat ? ':' : '');
}

test.each([
  ['| G | D Em | % | C |', ['G', 'D Em', '%', 'C']],
  ['G | D | Em', ['G', 'D', 'Em']],
  ['|G |D |Em|', ['G', 'D', 'Em']],
  ['G|D|Em', ['G', 'D', 'Em']],
  ['|(G D)|C|', ['(G D)', 'C']],
  ['||: G | D :||x2', [':G', 'D:']],
  ['| [G] | [D] |', ['G', 'D']],
  ['|: G | D :|: C | D :|', [':G', 'D:', ':C', 'D:']],
])('%s has the bars %j', (body, expected) => {
  expect(listBarRows(body).flatMap(({ bars }) => bars.map(formatBar))).toEqual(expected);
});

test('a chord line without bar lines is not a grid', () => {
  expect(listBarRows('G D Em C')).toEqual([]);
});

test('eight bars wrap as two rows of four', () => {
  expect(listBarRows('| G | D | Em | C | G | D | C | C |', 300).map(({ bars }) => bars.length)).toEqual([
    4, 4,
  ]);
});

test('a repeat count stays with the last bar', () => {
  const rows = listBarRows('| G | D/F# | Em7 | C | (2x)', 250);

  expect(rows.map(({ remark }) => remark.map(formatSymbol))).toEqual([[], ['(2x)']]);
});

test('bars that are wider than the sheet are not a grid', () => {
  expect(listBarRows('| G D/F# Em7 C G D/F# Em7 | C |', 200)).toEqual([]);
});
