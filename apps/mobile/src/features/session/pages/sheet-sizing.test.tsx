import { parseLocalValue } from '../../../database/local-values.ts';
import { SESSION_SETTINGS } from '../session-settings.ts';
import { getSheetSizing } from './sheet-sizing.ts';

const DEFAULTS = SESSION_SETTINGS.defaultValue;

test('a wide screen is fitted by default', () => {
  expect(getSheetSizing(DEFAULTS, null, true)).toEqual({ isPaged: true, minFontSize: 18, maxFontSize: 40 });
});

test('a narrow screen scrolls, at no more than the size of all songs', () => {
  expect(getSheetSizing(DEFAULTS, null, false)).toMatchObject({
    isPaged: false,
    maxFontSize: DEFAULTS.fontSize,
  });
});

test("a song's own size is exact", () => {
  expect(getSheetSizing(DEFAULTS, 14, true)).toEqual({ isPaged: true, minFontSize: 14, maxFontSize: 14 });
});

test('without fitting, a wide screen scrolls at the size of all songs', () => {
  const settings = { ...DEFAULTS, fitsSongs: false, fontSize: 28 };

  expect(getSheetSizing(settings, null, true)).toEqual({ isPaged: false, minFontSize: 28, maxFontSize: 28 });
});

test.each([
  [38, 38],
  [DEFAULTS.fontSize, 18],
  [14, 14],
])('settings stored with only a size of %i have a minimum of %i', (fontSize, minFontSize) => {
  const json = JSON.stringify({
    fontSize,
    isScrollTimed: true,
    showsTempoPulse: false,
    usesTwoColumns: true,
  });

  expect(getSheetSizing(parseLocalValue(SESSION_SETTINGS, json), null, true)).toMatchObject({
    isPaged: true,
    minFontSize,
  });
});
