const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Ends a command with the message of `error` and no stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}

/** Runs `close` on the first SIGINT or SIGTERM, and exits with status 1 if it fails or takes too long. */
export function closeOnSignal(close: () => Promise<void>): void {
  let isClosing = false;
  function handleSignal(): void {
    if (isClosing) return;
    isClosing = true;
    setTimeout(
      () => exitWithError(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`),
      SHUTDOWN_TIMEOUT_MS,
    ).unref();
    close().catch(exitWithError);
  }
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
