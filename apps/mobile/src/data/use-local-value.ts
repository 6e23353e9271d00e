import { useCallback, useSyncExternalStore } from 'react';

import type { LocalValue } from '../database/local-values.ts';
import { useAccount } from './account/account-context.ts';
import { useReportWriteFailure } from './use-report-write-failure.ts';

/** Returns a setting that stays on this phone, and a function that replaces it with `getNextValue`'s result. */
export function useLocalValue<Value>(
  definition: LocalValue<Value>,
): [Value, (getNextValue: (value: Value) => Value) => void] {
  const { localValues } = useAccount();
  const reportWriteFailure = useReportWriteFailure();
  const value = useSyncExternalStore(localValues.subscribe, () => localValues.getValue(definition));
  const updateValue = useCallback(
    (getNextValue: (value: Value) => Value) => {
      localValues
        .setValue(definition, getNextValue(localValues.getValue(definition)))
        .catch(reportWriteFailure);
    },
    [definition, localValues, reportWriteFailure],
  );
  return [value, updateValue];
}
