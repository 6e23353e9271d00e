import { CHORUS, VERSE, buildPage, drawText } from '../../../test/pdf-pages.ts';
import { readPageText } from '../page/read-page-text.ts';
import type { PdfGlyph } from '../types.ts';
import { buildLines } from './build-lines.ts';

function listLines(...texts: PdfGlyph[][]) {
  const page = readPageText(buildPage(...texts));
  return buildLines(page.phrases, 0, page).map((line) => line.text);
}

function splitLines(...texts: string[]) {
  return texts.join('\n').replace(/ +/g, ' ').split('\n');
}

const LONG_VERSE = `${VERSE}\n${VERSE}`;
const LONG_CHORUS = `${CHORUS}\n${CHORUS}`;

test('the left column is read before the right one', () => {
  expect(listLines(drawText(VERSE), drawText(CHORUS, { x: 320 }))).toEqual(splitLines(VERSE, CHORUS));
});

test('three columns are read in order', () => {
  const columns = [VERSE, CHORUS, VERSE].map((text, index) => drawText(text, { x: 20 + 190 * index }));

  expect(listLines(...columns)).toEqual(splitLines(VERSE, CHORUS, VERSE));
});

test('columns that were typed with tabs, line by line, are separated', () => {
  const rightLines = LONG_CHORUS.split('\n');
  const text = LONG_VERSE.split('\n').map((line, index) => line.padEnd(45) + rightLines[index]);

  expect(listLines(drawText(text.join('\n')))).toEqual(splitLines(LONG_VERSE, LONG_CHORUS));
});

test('a line across the gutter ends the columns above it', () => {
  const lines = listLines(
    drawText(VERSE),
    drawText(CHORUS, { x: 320 }),
    drawText('Another Long Road', { x: 270, y: 300 }),
    drawText(CHORUS, { y: 330 }),
    drawText(VERSE, { x: 320, y: 330 }),
  );

  expect(lines).toEqual(splitLines(VERSE, CHORUS, 'Another Long Road', CHORUS, VERSE));
});

test('a key at the right margin stays with the title', () => {
  const heading = [drawText('Rain Road', { y: 100 }), drawText('Key: G', { x: 500, y: 100 })];

  const lines = listLines(...heading, drawText(LONG_VERSE), drawText(LONG_CHORUS, { x: 320 }));

  expect(lines).toEqual(splitLines('Rain Road Key: G', LONG_VERSE, LONG_CHORUS));
});

test('backing vocals at a tab stop stay on their lines', () => {
  const text = 'G\nWalking down          (walking down)\n'.repeat(5).trim();

  expect(listLines(drawText(text))).toEqual(splitLines(text));
});
