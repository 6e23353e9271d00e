import { useCallback } from 'react';
import { useTranslate } from '../i18n/use-translate.ts';
import { showErrorToast } from '../ui/feedback/toast.ts';

/** The text of SQLITE_FULL. */
const DISK_FULL_MESSAGE = 'database or disk is full';

function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return error.cause ? isDiskFullError(error.cause) : error.message.includes(DISK_FULL_MESSAGE);
}

/** Returns a function that tells the user that a write to the phone's database failed. */
export function useReportWriteFailure(): (error: unknown) => void {
  const translate = useTranslate();
  return useCallback(
    (error) =>
      showErrorToast(translate(isDiskFullError(error) ? 'common.error.diskFull' : 'common.error.saveFailed')),
    [translate],
  );
}
