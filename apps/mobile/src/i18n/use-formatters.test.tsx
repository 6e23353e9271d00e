import { renderHook } from '@testing-library/react-native';

import { LocaleProvider } from './LocaleProvider.tsx';
import { useFormatters } from './use-formatters.ts';
import { useTranslate } from './use-translate.ts';

async function renderInPortuguese<Result>(useHook: () => Result) {
  const { result } = await renderHook(useHook, {
    wrapper: ({ children }) => <LocaleProvider locale="pt">{children}</LocaleProvider>,
  });
  return result.current;
}

test.each([
  [0, '0 músicas'],
  [1, '1 música'],
  [5000, '5.000 músicas'],
])('a song count of %i is "%s"', async (count, expected) => {
  const translate = await renderInPortuguese(useTranslate);

  expect(translate('common.songCount', { count })).toBe(expected);
});

test.each([
  [3120, '52 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('a duration of %i seconds is "%s"', async (seconds, expected) => {
  const { formatDuration } = await renderInPortuguese(useFormatters);

  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['2026-12-29', 'Há 3 dias'],
  ['2026-12-31', 'Ontem'],
  ['2027-01-01', 'Hoje'],
  ['2027-01-02', 'Amanhã'],
  ['2027-01-09', 'Em 8 dias'],
])('%s relative to 2027-01-01 is "%s"', async (calendarDate, expected) => {
  const { formatRelativeDay } = await renderInPortuguese(useFormatters);

  expect(formatRelativeDay(calendarDate, '2027-01-01')).toBe(expected);
});
