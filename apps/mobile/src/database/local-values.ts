import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Executor } from './database.ts';
import { localValues } from './local-tables.ts';

/** Describes one setting that stays on this phone. */
export interface LocalValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function parseLocalValue<Value>(definition: LocalValue<Value>, json: string | undefined): Value {
  return json === undefined ? definition.defaultValue : definition.schema.parse(JSON.parse(json));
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
