import { useReportWriteFailure } from './use-report-write-failure.ts';

/** Wraps a user action that uses the database. When `action` rejects, it tells the user and resolves with `failureResult`. */
export function useDatabaseAction<Arguments extends unknown[], Result>(
  action: (...actionArguments: Arguments) => Promise<Result>,
  failureResult: NoInfer<Result>,
): (...actionArguments: Arguments) => Promise<Result> {
  const reportWriteFailure = useReportWriteFailure();
  return (...actionArguments) =>
    action(...actionArguments).catch((error: unknown) => {
      reportWriteFailure(error);
      return failureResult;
    });
}
