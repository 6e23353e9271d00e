import { sql } from 'drizzle-orm';
import { bigint, customType, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './schema.ts';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/**
 * The images of each user's songs. Users share no row, so a song that lists a hash gets only an image that its own
 * owner uploaded.
 */
export const pageImages = pgTable(
  'page_images',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    hash: text().notNull(),
    byteCount: integer().notNull(),
    /** When a song last removed the image, until the cleanup has checked whether any song still has it. */
    releasedAt: bigint({ mode: 'number' }),
    bytes: bytea().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.hash] }),
    index()
      .on(table.releasedAt)
      .where(sql`released_at is not null`),
  ],
);
