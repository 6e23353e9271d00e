import { getKeyboardLayout } from './keyboard-layout.ts';

test.each([
  [[60, 64, 67], 60, 76],
  [[69, 73, 76], 65, 83],
  [[64, 71, 78, 85], 60, 88],
])('the keyboard for pitches %j runs from %i to %i', (pressedPitches, firstPitch, lastPitch) => {
  const pitches = getKeyboardLayout(pressedPitches).map((key) => key.pitch);

  expect([Math.min(...pitches), Math.max(...pitches)]).toEqual([firstPitch, lastPitch]);
});

test('a black key is centered on the edge between its white neighbors', () => {
  const keys = getKeyboardLayout([60]);
  const blackKey = keys.find((key) => key.pitch === 61)!;

  expect(blackKey.x + blackKey.width / 2).toBeCloseTo(keys.find((key) => key.pitch === 62)!.x);
});
