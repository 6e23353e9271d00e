import { useSyncExternalStore } from 'react';

import type { LocalValue } from '../database/local-values.ts';
import { useAccount } from './account/account-context.ts';
import { useDatabaseAction } from './use-database-action.ts';

/** Returns a setting that stays on this phone, and a function that replaces it with `getNextValue`'s result. */
export function useLocalValue<Value>(
  definition: LocalValue<Value>,
): [Value, (getNextValue: (value: Value) => Value) => void] {
  const { localValues } = useAccount();
  const value = useSyncExternalStore(localValues.subscribe, () => localValues.getValue(definition));
  const updateValue = useDatabaseAction(
    (getNextValue: (value: Value) => Value) =>
      localValues.setValue(definition, getNextValue(localValues.getValue(definition))),
    undefined,
  );
  return [value, (getNextValue) => void updateValue(getNextValue)];
}
