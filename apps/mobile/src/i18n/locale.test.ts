import { resolveLocale } from './locale.ts';

test.each([
  ['pt', ['en-US'], 'pt'],
  ['system', ['pt-BR', 'en-US'], 'pt'],
  ['system', ['en-GB', 'pt-BR'], 'en'],
  ['system', ['es-AR', 'pt-PT'], 'pt'],
  ['system', ['ja-JP'], 'en'],
  ['system', [], 'en'],
] as const)('preference %s with device languages %j resolves to %s', (preference, languageTags, expected) => {
  expect(resolveLocale(preference, languageTags)).toBe(expected);
});
