import { findSignInCode } from './sign-in-code.ts';

test.each([
  'K7QD4XNP',
  'k7qd 4xnp',
  ' K7QD-4XNP\n',
  'K7QD\u00a04XNP',
  'Enter this code in the app:\n\nK7QD 4XNP\n\nIt works once.',
])('%j holds the code', (text) => {
  expect(findSignInCode(text)).toBe('K7QD4XNP');
});

test.each(['', 'K7QD 4XN', 'K7QD4XNP2', 'they play here next week'])('%j holds no code', (text) => {
  expect(findSignInCode(text)).toBeUndefined();
});
