import { queueWindowSchema, sessionPositionSchema } from '@setlist/protocol';
import { z } from 'zod';

import { sessionSourceSchema, type SessionSource } from '../../../data/session/session-source.ts';
import type { LocalValue } from '../../../database/local-values.ts';
import { sessionRoleSchema, SOLO_ROLE } from '../follow/session-role.ts';
import { temporaryKeySchema } from '../queue/temporary-key.ts';

/** Exceeds the duration of a break, and excludes a session of the previous day. */
const MAX_RESUME_AGE_MS = 6 * 60 * 60_000;

const resumePointSchema = z.object({
  source: sessionSourceSchema,
  position: sessionPositionSchema,
  // Version 1 stored the solo role under another name.
  role: sessionRoleSchema.catch(SOLO_ROLE),
  keysByItemId: z.record(z.string(), temporaryKeySchema).optional(),
  queueWindow: queueWindowSchema.optional(),
  itemTitle: z.string(),
  savedAt: z.number(),
});

export type ResumePoint = z.infer<typeof resumePointSchema>;

/** Saved during a session and cleared on exit, so it remains only after a crash or a restart. */
export const RESUME_POINT: LocalValue<ResumePoint | null> = {
  key: 'sessionResumePoint',
  schema: resumePointSchema.nullable(),
  defaultValue: null,
};

export function isResumable({ savedAt }: ResumePoint, now: number): boolean {
  return now - savedAt <= MAX_RESUME_AGE_MS;
}

/** A session of one song neither replaces nor clears the resumable point of a setlist or a rehearsal. */
export function canReplacePoint(point: ResumePoint | null, source: SessionSource, now: number): boolean {
  return source.kind !== 'song' || !point || point.source.kind === 'song' || !isResumable(point, now);
}
