import { isDiskFullError } from '../database/storage-errors.ts';
import { useTranslate } from '../i18n/use-translate.ts';
import { useServices } from '../services/services-context.tsx';
import { showErrorToast } from '../ui/feedback/toast.ts';

/**
 * Wraps a user action that uses the database. When `action` rejects, the wrapper tells the user, reports the error to
 * monitoring and resolves with `failureResult`. Every failed write is reported here.
 */
export function useDatabaseAction<Arguments extends unknown[], Result>(
  action: (...actionArguments: Arguments) => Promise<Result>,
  failureResult: NoInfer<Result>,
): (...actionArguments: Arguments) => Promise<Result> {
  const translate = useTranslate();
  const { monitoring } = useServices();
  return (...actionArguments) =>
    action(...actionArguments).catch((error: unknown) => {
      const isDiskFull = isDiskFullError(error);
      if (!isDiskFull) monitoring.reportError(error);
      showErrorToast(translate(isDiskFull ? 'common.error.diskFull' : 'common.error.saveFailed'));
      return failureResult;
    });
}
