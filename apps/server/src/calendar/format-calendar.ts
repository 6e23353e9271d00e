import type { Language } from '@setlist/protocol';
import createCalendar, { ICalAlarmType, ICalEventTransparency, type ICalEventData } from 'ical-generator';

import { APP_NAME } from '../app-name.ts';
import { DAY_MS, MINUTE_MS } from '../clock.ts';
import { CALENDAR_MESSAGES } from './calendar-messages.ts';
import type { SetlistEvent } from './event-queries.ts';
import type { FeedSettings } from './feed-queries.ts';

const HOUR_SECONDS = 3_600;
const UNTIMED_SONG_SECONDS = 240;
/** 09:00 on the day before. */
const ALL_DAY_ALARM_SECONDS = 15 * HOUR_SECONDS;
const TIMED_ALARM_SECONDS = 2 * HOUR_SECONDS;
const VERSION_LINE = 'VERSION:2.0\r\n';
/** RFC 5545 forbids control characters in text, and ical-generator escapes only CR and LF. */
const CONTROL_CHARACTERS_PATTERN = /[\p{Cc}\u2028\u2029]+/gu;

function joinLine(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ').replace(CONTROL_CHARACTERS_PATTERN, ' ');
}

/** A setlist with no items yet lasts an hour. */
function getDurationMs({ songDurations, breakDurations }: SetlistEvent): number {
  const durations = [...songDurations.map((seconds) => seconds ?? UNTIMED_SONG_SECONDS), ...breakDurations];
  const totalSeconds = durations.reduce((sum, seconds) => sum + seconds, 0) || HOUR_SECONDS;
  return Math.ceil(totalSeconds / 60) * MINUTE_MS;
}

function buildEventData(event: SetlistEvent, language: Language): ICalEventData {
  const { date, startTime, performer, songDurations } = event;
  const messages = CALENDAR_MESSAGES[language];
  const isDeclined = performer?.attendance === 'declined';
  const title = joinLine(event.name, event.bandName);
  // A floating time is written from a date's UTC fields, so the server's own time zone has no effect.
  const start = new Date(`${date}T${startTime ?? '00:00'}Z`);
  const alarm = {
    type: ICalAlarmType.display,
    trigger: startTime ? TIMED_ALARM_SECONDS : ALL_DAY_ALARM_SECONDS,
  };
  return {
    id: event.id,
    stamp: new Date(event.updatedAt),
    lastModified: new Date(event.updatedAt),
    start,
    end: new Date(start.getTime() + (startTime ? getDurationMs(event) : DAY_MS)),
    floating: true,
    allDay: !startTime,
    summary: isDeclined ? messages.formatDeclined(title) : title,
    location: joinLine(event.venue) || null,
    description: joinLine(
      messages.kinds[event.kind],
      songDurations.length > 0 && messages.formatSongCount(songDurations.length),
      performer?.part ? messages.formatPart(performer.part) : null,
    ),
    transparency: isDeclined ? ICalEventTransparency.TRANSPARENT : ICalEventTransparency.OPAQUE,
    alarms: isDeclined ? [] : [alarm],
  };
}

/** Returns `events` in the iCalendar format. */
export function formatCalendar(
  events: SetlistEvent[],
  { language, timeZone }: Omit<FeedSettings, 'userId'>,
): string {
  const calendar = createCalendar({
    // ical-generator does not escape the name, so it must hold no user's text.
    name: APP_NAME,
    prodId: { company: APP_NAME, product: 'Setlists', language },
    ttl: HOUR_SECONDS,
    events: events.map((event) => buildEventData(event, language)),
  });
  // Without this line, Google Calendar reads a floating time as UTC. The library's `timezone` option writes it too,
  // but also makes DTSTAMP a local time, which is invalid.
  const timeZoneLine = timeZone ? `X-WR-TIMEZONE:${timeZone}\r\n` : '';
  return `${calendar.toString().replace(VERSION_LINE, VERSION_LINE + timeZoneLine)}\r\n`;
}
