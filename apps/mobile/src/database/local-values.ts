import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from './database.ts';
import { localValues } from './local-tables.ts';

/** Describes one setting that stays on this phone. */
export interface LocalValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

const fieldsSchema = z.record(z.string(), z.unknown());

/** Returns the stored value. A field of it that is missing or invalid has its default, as has any other invalid value. */
export function parseLocalValue<Value>(
  { schema, defaultValue }: LocalValue<Value>,
  json: string | undefined,
): Value {
  if (json === undefined) return defaultValue;
  const storedValue: unknown = JSON.parse(json);
  const result = schema.safeParse(storedValue);
  if (result.success) return result.data;

  const invalidNames = result.error.issues.map((issue) => issue.path[0]);
  const validFields = Object.entries(fieldsSchema.safeParse(storedValue).data ?? {}).filter(
    ([name]) => !invalidNames.includes(name),
  );
  return schema.safeParse({ ...defaultValue, ...Object.fromEntries(validFields) }).data ?? defaultValue;
}

export async function readLocalValue<Value>(
  executor: Executor,
  definition: LocalValue<Value>,
): Promise<Value> {
  const row = await executor.select().from(localValues).where(eq(localValues.key, definition.key)).get();
  return parseLocalValue(definition, row?.json);
}

export async function writeLocalValue<Value>(
  executor: Executor,
  { key }: LocalValue<Value>,
  value: Value,
): Promise<void> {
  const json = JSON.stringify(value);
  await executor
    .insert(localValues)
    .values({ key, json })
    .onConflictDoUpdate({ target: localValues.key, set: { json } });
}
