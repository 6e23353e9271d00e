import { appendChord, insertChord } from './insert-chord.ts';

/** Inserts `symbols` in turn. `‸` marks the cursor, and a second one the end of the selection. */
function insertAtMarker(markedBody: string, ...symbols: string[]) {
  const start = markedBody.indexOf('‸');
  let selection = { start, end: Math.max(start, markedBody.lastIndexOf('‸') - 1) };
  let body = markedBody.replaceAll('‸', '');
  for (const symbol of symbols) {
    const edit = insertChord(body, selection, symbol);
    body = edit.body;
    selection = { start: edit.cursorIndex, end: edit.cursorIndex };
  }
  return `${body.slice(0, selection.start)}‸${body.slice(selection.start)}`;
}

test.each([
  ['in plain lyrics goes in brackets', 'Walking ‸down', 'Walking [Am]‸down'],
  ['in an inline line goes in brackets', '[G]Walking ‸down', '[G]Walking [Am]‸down'],
  ['inside a bracket goes after it', '[G‸7]Walking', '[G7][Am]‸Walking'],
  ['on a blank line of an inline body goes in brackets', '[G]Walking\n‸', '[G]Walking\n[Am]‸'],
  ['on a blank line starts a chord line', '    ‸\nWalking down', '    Am ‸\nWalking down'],
  ['after a label is separated from it', '[Intro]‸', '[Intro] Am ‸'],
  ['inside a label goes after it', '‸[Intro]', '[Intro] Am ‸'],
  ['in a chord line keeps later chords in their columns', 'G   ‸     D', 'G   Am ‸  D'],
  ['in a crowded chord line moves the next chord', 'G ‸D', 'G Am ‸D'],
  ['inside a chord goes after it', 'G‸maj7', 'Gmaj7 Am ‸'],
  ['replaces a selected mistyped chord', 'G   ‸Cx9‸   D', 'G   Am ‸   D'],
  ['replaces a selected inline chord', '[G]Walking [‸Cx9‸]down', '[G]Walking [Am‸]down'],
  ['keeps selected lyrics', 'Walking ‸down‸', 'Walking [Am]‸down'],
  ['under a chord line goes above the cursor', 'G\nWalking ‸down', 'G       Am\nWalking ‸down'],
  ['under a chord replaces it', 'G       D\n‸Walking down', 'Am      D\n‸Walking down'],
  [
    'under a chord line with tabs keeps its columns',
    'G\t\tD\nWalk‸ing down the road',
    'G   Am          D\nWalk‸ing down the road',
  ],
  [
    'in a body of chords over lyrics adds a chord line',
    'G\nWalking\nUnder ‸rain',
    'G\nWalking\n      Am\nUnder ‸rain',
  ],
  ['on a blank line leaves the cursor on the line of its lyrics', '‸', 'Am\n‸'],
  ['on a blank line under a chord line extends that line', 'G D\n‸', 'G D Am\n‸'],
])('a chord %s', (_description, markedBody, expectedBody) => {
  expect(insertAtMarker(markedBody, 'Am')).toBe(expectedBody);
});

test('chords inserted one after another form a chord line', () => {
  expect(insertAtMarker('‸', 'A', 'E', 'F#m', 'D')).toBe('A E F#m D\n‸');
});

test('a chord with no cursor goes after the text', () => {
  expect(appendChord('G\nWalking down', 'Am').body).toBe('G\nWalking down\nAm\n');
});
