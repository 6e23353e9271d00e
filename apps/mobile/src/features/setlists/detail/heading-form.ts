import { headingItemFieldsSchema, LIMITS } from '@setlist/protocol';
import { z } from 'zod';

import type { SetlistItemDetail } from '../../../data/setlists/setlist-items.ts';
import { SECONDS_PER_MINUTE } from '../../../i18n/duration.ts';

export type HeadingFields = z.infer<typeof headingItemFieldsSchema>;

export const MAX_BREAK_MINUTES = LIMITS.maxDurationSeconds / SECONDS_PER_MINUTE;
export const DEFAULT_BREAK_SECONDS = 15 * SECONDS_PER_MINUTE;

export const headingFormSchema = z
  .object({
    title: headingItemFieldsSchema.shape.title,
    minutes: z
      .string()
      .trim()
      .regex(/^\d*$/)
      .transform((text) => Number(text) * SECONDS_PER_MINUTE || null)
      .pipe(headingItemFieldsSchema.shape.durationSeconds),
  })
  .transform(({ title, minutes }): HeadingFields => ({ title, durationSeconds: minutes }));

export function buildHeadingFormValues({
  title,
  durationSeconds,
}: HeadingFields): z.input<typeof headingFormSchema> {
  return { title, minutes: durationSeconds ? String(Math.ceil(durationSeconds / SECONDS_PER_MINUTE)) : '' };
}

/** Returns the number to suggest for a set that follows `precedingItems`. */
export function getNextSetNumber(precedingItems: readonly SetlistItemDetail[]): number {
  const headingCount = precedingItems.filter(
    (item) => item.kind === 'heading' && item.durationSeconds === null,
  ).length;
  const songRunCount = precedingItems.filter(
    (item, index) => item.kind === 'song' && precedingItems[index - 1]?.kind !== 'song',
  ).length;
  return Math.max(headingCount, songRunCount) + 1;
}
