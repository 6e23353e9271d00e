import { sortByText } from './text.ts';

function sortTitles(titles: string[]) {
  return sortByText(
    titles.map((title) => ({ title })),
    ({ title }) => title,
  ).map(({ title }) => title);
}

test.each([
  ['numbers by value', ['Salmo 2', 'Salmo 23', 'Salmo 100']],
  ['numbers without their leading zeros', ['Hino 9', 'Hino 010', 'Hino 11']],
  ['numbers before letters', ['3 Barcos', '10 Barcos', 'Barco']],
  ['titles without their leading punctuation', ['¿Adónde?', '“Alive”', '(Ao vivo)', 'Zulu']],
  ['letters without case and accents', ['Água', 'azul', 'Beira', 'Éden']],
  ['a shorter word first', ['Mar aberto', 'Mar, calmo', 'Maré']],
  ['letters that have no decomposition', ['Norte', 'Ørsted', 'Ponte']],
])('sorts %s', (_, expectedTitles) => {
  expect(sortTitles([...expectedTitles].reverse())).toEqual(expectedTitles);
});
