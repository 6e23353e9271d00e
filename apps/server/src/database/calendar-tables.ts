import type { Language } from '@setlist/protocol';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './schema.ts';

/** A user has a row while their calendar feed is on. `token` is not hashed, because the app shows it again. */
export const calendarFeeds = pgTable('calendar_feeds', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  language: text().$type<Language>().notNull(),
  timeZone: text(),
});
