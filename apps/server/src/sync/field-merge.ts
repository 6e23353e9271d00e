import {
  areValuesEqual,
  mergeNotes,
  mergePages,
  mergeTags,
  setlistFieldsSchema,
  songDetailsSchema,
  songItemFieldsSchema,
  songNoteFieldsSchema,
  type RejectedPart,
  type Versions,
} from '@setlist/protocol';
import type { z } from 'zod';

import type { FieldTimes } from '../database/schema.ts';

/** Returns the merged value, or undefined when it exceeds the field's limit. */
type FieldMerger = (versions: Versions<unknown>) => unknown;

function createMerger<Value>(
  schema: z.ZodType<Value>,
  emptyValue: Value,
  merge: (versions: Versions<Value>) => Value,
): FieldMerger {
  // The mutation's schema does not validate a base.
  const parseValue = (value: unknown): Value => schema.safeParse(value).data ?? emptyValue;
  return ({ base, earlier, later }) =>
    schema.safeParse(
      merge({ base: parseValue(base), earlier: parseValue(earlier), later: parseValue(later) }),
    ).data;
}

function mergeNullableNotes({ base, earlier, later }: Versions<string | null>): string | null {
  return mergeNotes({ base: base ?? '', earlier: earlier ?? '', later: later ?? '' }) || null;
}

/** The fields whose concurrent edits are both kept, by name. */
const FIELD_MERGERS: Record<string, FieldMerger> = {
  tags: createMerger(songDetailsSchema.shape.tags, [], mergeTags),
  pages: createMerger(songDetailsSchema.shape.pages, [], mergePages),
  text: createMerger(songNoteFieldsSchema.shape.text, '', mergeNotes),
  notes: createMerger(setlistFieldsSchema.shape.notes, null, mergeNullableNotes),
  note: createMerger(songItemFieldsSchema.shape.note, null, mergeNullableNotes),
};

/**
 * Returns the changes of `update` that apply to `stored`, and the field times after them. A field of `FIELD_MERGERS`
 * gets both of two concurrent edits, or is listed in `rejectedParts` if they do not fit. Any other field gets the later
 * edit. Without `notBefore` the time of `update` may be too early, so its change also applies if the base matches.
 */
export function mergeChanges<Changes extends Record<string, { value: unknown; base: unknown } | undefined>>(
  stored: Record<string, unknown> & { fieldTimes: FieldTimes },
  update: { changes: Changes; createdAt: number; notBefore?: number },
): { changes: Partial<Changes>; fieldTimes: FieldTimes; rejectedParts: RejectedPart[] } {
  const changes: Partial<Changes> = {};
  const fieldTimes = { ...stored.fieldTimes };
  const rejectedParts: RejectedPart[] = [];
  for (const name in update.changes) {
    const change = update.changes[name];
    if (!change) continue;
    const isLatestEdit = update.createdAt >= (fieldTimes[name] ?? 0);
    const isConcurrent = name in stored && !areValuesEqual(change.base, stored[name]);
    const mergeField = FIELD_MERGERS[name];

    if (isConcurrent && mergeField) {
      const [earlier, later] = isLatestEdit ? [stored[name], change.value] : [change.value, stored[name]];
      const value = mergeField({ base: change.base, earlier, later });
      if (value === undefined) rejectedParts.push({ partId: name, rejection: 'limitExceeded' });
      else changes[name] = { ...change, value };
    } else if (isLatestEdit || (!isConcurrent && (mergeField || update.notBefore === undefined))) {
      changes[name] = change;
    }
    if (isLatestEdit) fieldTimes[name] = update.createdAt;
  }
  return { changes, fieldTimes, rejectedParts };
}
