import {
  emailSchema,
  foldText,
  normalizeCode,
  setlistFieldsSchema,
  songFieldsSchema,
  voteValueSchema,
} from './index.ts';

test.each(['javascript:alert(1)', 'file:///song.txt', 'https://', 'example.com'])(
  'the reference link %s is invalid',
  (url) => {
    expect(songFieldsSchema.shape.referenceUrl.safeParse(url).success).toBe(false);
  },
);

test('a title of only whitespace and NUL is invalid', () => {
  expect(songFieldsSchema.shape.title.safeParse(' \0 ').success).toBe(false);
});

test('a date that is not in the calendar is invalid', () => {
  expect(setlistFieldsSchema.shape.date.safeParse('2027-02-29').success).toBe(false);
});

test.each([-2, 0.5, 2])('the vote %d is invalid', (value) => {
  expect(voteValueSchema.safeParse(value).success).toBe(false);
});

test('an email address is trimmed and in lower case', () => {
  expect(emailSchema.parse(' Ana@Example.com ')).toBe('ana@example.com');
});

test.each(['k7qd4xnp', ' K7QD 4XNP\n', 'K7QD-4XNP', 'k7qd\u00a0–4xnp'])(
  'the code %j is normalized',
  (input) => {
    expect(normalizeCode(input)).toBe('K7QD4XNP');
  },
);

test('composed and decomposed accents fold to the same text', () => {
  expect(['Manhã', 'MANHA\u0303'].map(foldText)).toEqual(['manha', 'manha']);
});
