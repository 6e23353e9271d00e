import { buildDisplayLines, parseSheet } from '@setlist/chords';

import { listSheetChanges } from './sheet-changes.ts';

const BODY = '[Verse]\n[G]Walking down the [D]road\n[Em]Under the [C]rain\n\n[Chorus]\n[C]Let it [G]pour';

function buildLines(body: string) {
  return buildDisplayLines(parseSheet(body));
}

function listChanges(after: string, before = BODY) {
  return listSheetChanges(buildLines(before), buildLines(after), buildLines(BODY));
}

test('each change names its section', () => {
  const changes = listChanges(BODY.replace('[C]rain', '[Am7]rain').replace('pour', 'roll'));

  expect(changes.map(({ sectionName }) => sectionName)).toEqual(['Verse', 'Chorus']);
});

test('only the chords that differ are marked', () => {
  const [change] = listChanges(BODY.replace('[C]rain', '[Am7]rain'));

  expect([...change!.changedSymbols].map(({ text }) => text)).toEqual(['C', 'Am7']);
});

test('an added section is not listed under the one before it', () => {
  const [change] = listChanges(`${BODY}\n\n[Bridge]\n[Am]One more mile`);

  expect(change).toMatchObject({ sectionName: undefined, removedLines: [] });
});

test('a removed blank line is no change', () => {
  expect(listChanges(BODY.replace('\n\n', '\n'))).toEqual([]);
});

test('only the change that replaces a later edit is a conflict', () => {
  const changes = listChanges(
    BODY.replace('[C]rain', '[Am7]rain').replace('pour', 'roll'),
    BODY.replace('[C]rain', '[C7]rain'),
  );

  expect(changes.map(({ isConflict }) => isConflict)).toEqual([true, false]);
});
