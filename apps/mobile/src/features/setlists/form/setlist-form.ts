import { idSchema, setlistFieldsSchema } from '@setlist/protocol';
import { z } from 'zod';

import type { NewSetlist } from '../../../components/setlists/use-create-setlist.ts';

/** An empty text field is null. */
export const optionalTextSchema = z
  .string()
  .trim()
  .transform((text) => text || null);

export const setlistFormSchema = setlistFieldsSchema.extend({
  startTime: setlistFieldsSchema.shape.startTime.unwrap(),
  bandId: idSchema.nullable(),
  venue: optionalTextSchema.pipe(setlistFieldsSchema.shape.venue.unwrap()),
  notes: optionalTextSchema.pipe(setlistFieldsSchema.shape.notes),
});

export function buildSetlistFormValues({
  name,
  kind,
  date,
  startTime,
  venue,
  notes,
  bandId,
}: NewSetlist): z.input<typeof setlistFormSchema> {
  return { name, kind, date, startTime, venue: venue ?? '', notes: notes ?? '', bandId };
}
