import { getScheduleDate, groupBySchedule, needsYear } from './setlist-schedule.ts';

const TODAY = '2027-01-09';

function groupDates(...dates: (string | null)[]) {
  return groupBySchedule(
    dates.map((date, index) => ({ date, createdAt: index })),
    TODAY,
  );
}

test('upcoming setlists start with today, soonest first', () => {
  expect(groupDates('2027-02-01', '2027-01-08', TODAY).upcoming).toMatchObject([
    { date: TODAY },
    { date: '2027-02-01' },
  ]);
});

test('past setlists are latest first', () => {
  expect(groupDates('2026-12-12', '2027-01-08', TODAY).past).toMatchObject([
    { date: '2027-01-08' },
    { date: '2026-12-12' },
  ]);
});

test('undated setlists are newest first', () => {
  expect(groupDates(null, TODAY, null).undated).toMatchObject([{ createdAt: 2 }, { createdAt: 0 }]);
});

test.each([
  ['2026-12-31', false],
  ['2026-01-31', true],
  ['2027-12-31', true],
])('needsYear of %s is %s', (date, expected) => {
  expect(needsYear(date, TODAY)).toBe(expected);
});

test.each([
  [0, 20, '2030-05-31'],
  [5, 59, '2030-05-31'],
  [6, 0, '2030-06-01'],
])('on 1 June at %i:%i the events of %s have not passed', (hours, minutes, expectedDate) => {
  expect(getScheduleDate(new Date(2030, 5, 1, hours, minutes))).toBe(expectedDate);
});

test('events of one day are in the order of their start times', () => {
  const evening = { date: '2030-06-02', startTime: '18:00', createdAt: 1 };
  const morning = { date: '2030-06-02', startTime: '09:30', createdAt: 2 };

  expect(groupBySchedule([evening, morning], '2030-06-01').upcoming).toEqual([morning, evening]);
});
