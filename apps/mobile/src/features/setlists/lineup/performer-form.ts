import { attendanceSchema, guestNameSchema, partSchema } from '@setlist/protocol';
import { z } from 'zod';

import { optionalTextSchema } from '../form/setlist-form.ts';

export const performerFormSchema = z.object({
  /** Null for a member, whose name is their own. */
  guestName: guestNameSchema.nullable(),
  part: optionalTextSchema.pipe(partSchema.nullable()),
  attendance: attendanceSchema,
});

export type PerformerFields = z.output<typeof performerFormSchema>;

export const SUGGESTED_PARTS = [
  'vocals',
  'guitar',
  'electricGuitar',
  'bass',
  'drums',
  'keys',
  'sound',
] as const;
