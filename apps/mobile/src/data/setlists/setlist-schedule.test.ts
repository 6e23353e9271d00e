import { groupBySchedule, needsYear } from './setlist-schedule.ts';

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
