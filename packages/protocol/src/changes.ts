import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import {
  headingItemFieldsSchema,
  idSchema,
  itemOrderFieldsSchema,
  semitonesSchema,
  sheetSchema,
  songDetailsSchema,
  songItemFieldsSchema,
  songPageSchema,
  type SongFields,
} from './fields.ts';
import { areSheetsEqual, hashSheet, pickSheet, sheetHashSchema } from './sheet-hash.ts';

/** The changed fields of an update. `base` is the field's value when the form was opened. */
export type Changes<Fields> = { [Name in keyof Fields]?: { value: Fields[Name]; base: unknown } };

// A base is only compared, so it need not be valid: a first display name has the base ''.
const baseSchema: z.ZodType = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.null(),
  z.array(z.string()),
  z.array(songPageSchema),
]);

type ChangesShape<Shape extends z.ZodRawShape> = {
  [Name in keyof Shape]: z.ZodOptional<z.ZodObject<{ value: Shape[Name]; base: z.ZodType }>>;
};

export function buildChangesSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<ChangesShape<Shape>> {
  const entries = Object.entries(shape).map(([name, value]) => [
    name,
    z.object({ value, base: baseSchema }).optional(),
  ]);
  return z.strictObject(Object.fromEntries(entries) as ChangesShape<Shape>);
}

const sheetChangeSchema = z.object({
  value: sheetSchema,
  base: sheetHashSchema,
  /** The sheet that `base` is the hash of. Without it, a concurrent edit cannot be merged and becomes a conflict. */
  baseSheet: sheetSchema.optional(),
});

export const songChangesSchema = buildChangesSchema(songDetailsSchema.shape).extend({
  sheet: sheetChangeSchema.optional(),
});

export const setlistItemChangesSchema = buildChangesSchema({
  ...songItemFieldsSchema.shape,
  ...itemOrderFieldsSchema.shape,
  ...headingItemFieldsSchema.shape,
}).extend({
  // `rewriteSemitones` is part of this change, so that it wins or loses together with the shift.
  keyOverride: z
    .object({ value: semitonesSchema, base: baseSchema, rewriteSemitones: semitonesSchema.optional() })
    .optional(),
  singerId: z
    .object({
      value: idSchema.nullable(),
      base: baseSchema,
      /** The singer's last key. It applies unless the item's key was chosen by hand. */
      key: z.object({ keyOverride: semitonesSchema, rewriteSemitones: semitonesSchema }).optional(),
    })
    .optional(),
});

export type SheetChange = z.infer<typeof sheetChangeSchema>;
export type SetlistItemChanges = z.infer<typeof setlistItemChangesSchema>;
export type SongChanges = z.infer<typeof songChangesSchema>;

/** Compares two field values. The order of an object's keys is ignored, since PostgreSQL does not keep it. */
export function areValuesEqual(first: unknown, second: unknown): boolean {
  return isEqual(first, second);
}

/**
 * Returns the fields of `edited` that differ from `base`.
 *
 * @example buildChanges({ name: 'A', kind: 'show' }, { name: 'B', kind: 'show' }) // { name: { value: 'B', base: 'A' } }
 */
export function buildChanges<Base extends object, Name extends keyof Base>(
  base: Base,
  edited: Partial<Pick<Base, Name>>,
): Changes<Pick<Base, Name>> {
  const changes: Changes<Pick<Base, Name>> = {};
  for (const name of Object.keys(edited) as Name[]) {
    const value = edited[name];
    if (value !== undefined && !areValuesEqual(value, base[name]))
      changes[name] = { value, base: base[name] };
  }
  return changes;
}

/** Like `buildChanges`, with the body, key and capo combined into `sheet`. */
export function buildSongChanges(base: SongFields, edited: Partial<SongFields>): SongChanges {
  const { body, originalKey, writtenCapoFret, ...editedDetails } = edited;
  const changes: SongChanges = buildChanges(base, editedDetails);
  const sheet = pickSheet({ ...base, ...edited });
  if (!areSheetsEqual(base, sheet))
    changes.sheet = { value: sheet, base: hashSheet(base), baseSheet: pickSheet(base) };
  return changes;
}

/** Returns `target` with the value of each change. Fields that `target` does not have are ignored. */
export function applyChanges<Target extends object>(
  target: Target,
  changes: NoInfer<Changes<Target>>,
): Target {
  const result = { ...target };
  for (const name of Object.keys(target) as (keyof Target)[]) {
    const change = changes[name];
    if (change) result[name] = change.value;
  }
  return result;
}

export function applySongChanges<Target extends SongFields>(target: Target, changes: SongChanges): Target {
  const { sheet, ...detailChanges } = changes;
  return { ...target, ...applyChanges<SongFields>(target, detailChanges), ...sheet?.value };
}
