import { startDevServer, type DevServerOptions } from '../../apps/server/dev/dev-server.ts';
import { createTemporaryDatabase } from '../../apps/server/test/temporary-database.ts';

/** Starts the real server, with an in-memory mailer, on a new PostgreSQL database and an ephemeral port. */
export async function startTestServer({ shouldSeedDemoData = false } = {}) {
  const { databaseUrl, drop: dropDatabase } = await createTemporaryDatabase();
  let clockOffsetMs = 0;
  const clock = { getTime: () => Date.now() + clockOffsetMs };
  let instance = await startDevServer({ databaseUrl, clock, shouldSeedDemoData });
  let isRunning = true;
  const { url, port } = instance;

  async function stop() {
    if (isRunning) await instance.close();
    isRunning = false;
  }

  return {
    url,
    port,
    databaseUrl,
    stop,
    /** Starts a stopped server again, on the same port and database. */
    async start(options?: Partial<DevServerOptions>) {
      instance = await startDevServer({ databaseUrl, clock, port, ...options });
      isRunning = true;
    },
    /** Returns the latest code that was sent to `email`. */
    getSignInCode(email: string) {
      const code = instance.findSignInCode(email);
      if (code === undefined) throw new Error(`No sign-in code was sent to ${email}`);
      return code;
    },
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
    async close() {
      await stop();
      await dropDatabase();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
