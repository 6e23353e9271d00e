import type { SetlistEvent } from './event-queries.ts';
import { formatCalendar } from './format-calendar.ts';

const EVENT: SetlistEvent = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Harbor Festival',
  kind: 'show',
  date: '2030-03-09',
  startTime: '23:30',
  venue: 'Pier 4',
  bandName: 'North',
  updatedAt: Date.UTC(2030, 0, 1),
  performer: { id: 'ana', guestName: null, part: 'Bass', attendance: 'accepted' },
  songDurations: [1_790, null],
  breakDurations: [600],
};

function formatEvent(fields: Partial<SetlistEvent> = {}, settings = {}) {
  return formatCalendar([{ ...EVENT, ...fields }], { language: 'en', timeZone: null, ...settings });
}

function readLines(calendar: string) {
  return calendar.replaceAll('\r\n ', '').split('\r\n');
}

test('an event has floating times, the length of its items and an alarm', () => {
  expect(readLines(formatEvent({}, { timeZone: 'America/Sao_Paulo' }))).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'X-WR-TIMEZONE:America/Sao_Paulo',
    'PRODID:-//Chord Sheet Setlist//Setlists//EN',
    'NAME:Chord Sheet Setlist',
    'X-WR-CALNAME:Chord Sheet Setlist',
    'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
    'X-PUBLISHED-TTL:PT1H',
    'BEGIN:VEVENT',
    `UID:${EVENT.id}`,
    'SEQUENCE:0',
    'DTSTAMP:20300101T000000Z',
    'DTSTART:20300309T233000',
    'DTEND:20300310T001400',
    'SUMMARY:Harbor Festival · North',
    'TRANSP:OPAQUE',
    'LOCATION:Pier 4',
    'DESCRIPTION:Show · 2 songs · Your part: Bass',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    'TRIGGER:-PT2H',
    'DESCRIPTION:Harbor Festival · North',
    'END:VALARM',
    'LAST-MODIFIED:20300101T000000Z',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test('an event with no time lasts all day, and reminds on the morning before', () => {
  expect(readLines(formatEvent({ startTime: null }))).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20300309', 'DTEND;VALUE=DATE:20300310', 'TRIGGER:-PT15H']),
  );
});

test('an event with no items lasts an hour', () => {
  expect(readLines(formatEvent({ songDurations: [], breakDurations: [] }))).toContain(
    'DTEND:20300310T003000',
  );
});

test('a declined event is marked, leaves the time free and has no alarm', () => {
  const lines = readLines(formatEvent({ performer: { ...EVENT.performer!, attendance: 'declined' } }));

  expect(lines).toEqual(
    expect.arrayContaining(['SUMMARY:Can’t make it: Harbor Festival · North', 'TRANSP:TRANSPARENT']),
  );
  expect(lines).not.toContain('BEGIN:VALARM');
});

test.each([
  ['A\r\nEND:VEVENT', 'A END:VEVENT'],
  ['A\rB\nC', 'A B C'],
  ['A\u000b\u001b\u007f\u0085\u2028B', 'A B'],
  ['A, B; C', 'A\\, B\\; C'],
  ['"A": \\n $&', '"A": \\\\n $&'],
])('the text %j is written as %j', (text, expectedText) => {
  const performer = { ...EVENT.performer!, part: text };

  const lines = readLines(formatEvent({ name: text, venue: text, bandName: text, performer }));

  expect(lines).toEqual(
    expect.arrayContaining([
      `SUMMARY:${expectedText} · ${expectedText}`,
      `LOCATION:${expectedText}`,
      `DESCRIPTION:Show · 2 songs · Your part: ${expectedText}`,
    ]),
  );
  expect(lines).toHaveLength(readLines(formatEvent()).length);
});

test('a long line is folded at 75 bytes, between characters', () => {
  const venue = 'Ação 🎸'.repeat(20);

  const calendar = formatEvent({ venue });

  const invalidLines = calendar
    .split('\r\n')
    .filter((line) => Buffer.byteLength(line) > 75 || !line.isWellFormed());
  expect(invalidLines).toEqual([]);
  expect(readLines(calendar)).toContain(`LOCATION:${venue}`);
});
