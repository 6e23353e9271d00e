import { assignFingers } from './assign-fingers.ts';

const parseFrets = (shape) => [...shape].map((character) => (character === 'x' ? null : Number(character)));

function formatFingers(frets) {
  const positions = assignFingers(frets)!;
  const findPosition = (fret, index) =>
    positions.find(
      (position) =>
        position.fret === fret && position.firstStringIndex <= index && index <= position.lastStringIndex,
    );
  return frets.map((fret, index) => findPosition(fret, index)?.finger ?? '-').join('');
}

test.each([
  ['x32010', '-32-1-'],
  ['320003', '21---3'],
  ['xx0232', '---132'],
  ['x02220', '--123-'],
  ['022000', '-23---'],
  ['x21202', '-213-4'],
  ['355xxx', '134---'],
  ['133211', '134211'],
  ['244222', '134111'],
  ['xx0211', '---211'],
  ['x32333', '-21333'],
  ['0003', '---3'],
  ['1444', '1444'],
  ['0000', '----'],
])('%s is fingered %s', (shape, expected) => {
  expect(formatFingers(parseFrets(shape))).toBe(expected);
});

test.each([
  ['a barre over an open string', '103211'],
  ['a barre over a muted string', '1x3211'],
  ['five fingers', '123432'],
  ['two frets between the middle and ring fingers', 'xx1244'],
])('rejects a shape that needs %s', (_reason, shape) => {
  expect(assignFingers(parseFrets(shape))).toBeUndefined();
});
