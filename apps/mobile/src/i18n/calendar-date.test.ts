import { execFileSync } from 'node:child_process';

import { countDaysBetween, formatCalendarDate } from './calendar-date.ts';

/** Uses a child process because Jest cannot change the time zone of its own. */
function evaluateInTimeZone(expression: string, timeZone: string) {
  const script = `import { formatCalendarDate, getCalendarDate, getLocalNoon } from './calendar-date.ts'; console.log(${expression});`;
  return execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  }).trim();
}

describe.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('in the time zone %s', (timeZone) => {
  test('a calendar date is formatted as its own day', () => {
    expect(evaluateInTimeZone("formatCalendarDate('2027-01-01', 'en', 'medium')", timeZone)).toBe(
      'Jan 1, 2027',
    );
  });

  test('a calendar date survives the round trip through a date picker', () => {
    expect(evaluateInTimeZone("getCalendarDate(getLocalNoon('2027-01-01'))", timeZone)).toBe('2027-01-01');
  });

  test.each([0, 23])('hour %i belongs to the local day', (hour) => {
    expect(evaluateInTimeZone(`getCalendarDate(new Date(2027, 0, 1, ${hour}))`, timeZone)).toBe('2027-01-01');
  });
});

test.each([
  ['en', 'Sun, Jan 10'],
  ['pt', 'dom, 10 de jan'],
] as const)('the short style in %s is "%s"', (locale, expected) => {
  expect(formatCalendarDate('2027-01-10', locale, 'short')).toBe(expected);
});

test('the day count includes a leap day', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});
