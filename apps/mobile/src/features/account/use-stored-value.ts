import type { Executor } from '../../database/database.ts';
import { localValues } from '../../database/local-tables.ts';
import { readLocalValue, writeLocalValue, type LocalValue } from '../../database/local-values.ts';
import { useAccount } from './account-context.ts';
import { useDatabaseQuery, type DatabaseQuery } from './use-database-query.ts';
import { useReportWriteFailure } from './use-report-write-failure.ts';

/** The value, undefined until it has been read, and a function that replaces it with `getNextValue`'s result. */
type StoredValue<Value> = [Value | undefined, (getNextValue: (value: Value) => Value) => void];

/** Reads and writes a value that stays on this phone. A change shows before it is written. */
export function useStoredValue<Value>(
  query: DatabaseQuery<Value>,
  write: (executor: Executor, value: Value) => Promise<void>,
): StoredValue<Value> {
  const { database, queryClient, userId } = useAccount();
  const reportWriteFailure = useReportWriteFailure();

  function updateValue(getNextValue: (value: Value) => Value): void {
    const cachedValue = queryClient.getQueryData<Value>(query.key);
    const nextValue = cachedValue === undefined ? undefined : getNextValue(cachedValue);
    if (nextValue !== undefined) {
      // A read in flight would replace the change with the older value.
      void queryClient.cancelQueries({ queryKey: query.key, exact: true });
      queryClient.setQueryData(query.key, nextValue);
    }
    database
      .write(async (executor) =>
        write(
          executor,
          nextValue === undefined ? getNextValue(await query.read(executor, userId)) : nextValue,
        ),
      )
      .catch(reportWriteFailure);
  }

  const { data, error } = useDatabaseQuery(query);
  if (data === undefined && error) throw error;
  return [data, updateValue];
}

export function useLocalValue<Value>(definition: LocalValue<Value>): StoredValue<Value> {
  return useStoredValue(
    {
      key: ['localValue', definition.key],
      tables: [localValues],
      read: (executor) => readLocalValue(executor, definition),
    },
    (executor, value) => writeLocalValue(executor, definition, value),
  );
}
