import { idSchema, setlistFieldsSchema } from '@setlist/protocol';
import { z } from 'zod';

import type { NewSetlist } from '../../../components/setlists/use-create-setlist.ts';

export const setlistFormSchema = setlistFieldsSchema.extend({
  bandId: idSchema.nullable(),
  notes: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(setlistFieldsSchema.shape.notes),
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
  return { name, kind, date, startTime, venue, notes: notes ?? '', bandId };
}
