import { z } from 'zod';

import { languageSchema } from './fields.ts';

/** POST `calendarFeed`: the phone's settings, which a calendar's own requests do not carry. */
export const calendarFeedRequestSchema = z.object({
  /** Used while the profile's locale is `system`. */
  language: languageSchema,
  /** An IANA name, such as `America/Sao_Paulo`. */
  timeZone: z.string().max(64).nullable(),
});

/** GET, POST and DELETE `calendarFeed`. `url` is null while the feed is off. */
export const calendarFeedSchema = z.object({ url: z.string().nullable() });

export type CalendarFeedRequest = z.infer<typeof calendarFeedRequestSchema>;
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;
