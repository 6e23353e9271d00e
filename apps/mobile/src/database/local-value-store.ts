import { createEmitter } from '../services/emitter.ts';
import type { Database } from './database.ts';
import { localValues } from './local-tables.ts';
import { parseLocalValue, writeLocalValue, type LocalValue } from './local-values.ts';

/** Holds every local value in memory, so that no screen waits for a setting. */
export interface LocalValueStore {
  /** Returns the same object until the value changes. */
  getValue<Value>(definition: LocalValue<Value>): Value;
  /** Changes the value at once, and resolves when it has been written. */
  setValue<Value>(definition: LocalValue<Value>, value: Value): Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

export async function loadLocalValueStore(database: Database): Promise<LocalValueStore> {
  const rows = await database.read((executor) => executor.select().from(localValues));
  const valuesByKey = new Map<string, unknown>();
  const changes = createEmitter<string>();
  return {
    getValue<Value>(definition: LocalValue<Value>) {
      const { key } = definition;
      if (!valuesByKey.has(key)) {
        valuesByKey.set(key, parseLocalValue(definition, rows.find((row) => row.key === key)?.json));
      }
      return valuesByKey.get(key) as Value;
    },
    setValue(definition, value) {
      valuesByKey.set(definition.key, value);
      changes.emit(definition.key);
      return database.write((executor) => writeLocalValue(executor, definition, value));
    },
    subscribe: changes.subscribe,
  };
}
