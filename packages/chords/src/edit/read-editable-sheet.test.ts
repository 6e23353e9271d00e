import { readEditableSheet } from './read-editable-sheet.ts';

test('a directive is labelled with its name in directiveNames', () => {
  const { rows } = readEditableSheet('{time: 3/4}', { directiveNames: new Map([['time', 'Compasso']]) });

  expect(rows[0].lyrics).toBe('Compasso: 3/4');
});

test('a section with no label is labelled with its name in sectionNames', () => {
  const { rows } = readEditableSheet('{soc}\n[G]Chuva\n{eoc}', { sectionNames: { chorus: 'Refrão' } });

  expect(rows[0].label).toBe('Refrão');
});
