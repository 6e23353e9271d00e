import type { FastifyInstance } from 'fastify';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  run(): Promise<void>;
}

/** Runs `task` when `server` is ready and then at its interval. Runs never overlap, and closing awaits one. */
export function schedulePeriodicTask(server: FastifyInstance, task: PeriodicTask): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let activeRun: Promise<void> | undefined;

  function startRun(): void {
    activeRun ??= task
      .run()
      .catch((error: unknown) => server.log.error({ err: error }, `${task.name} failed`))
      .finally(() => {
        activeRun = undefined;
      });
  }

  server.addHook('onReady', async () => {
    timer = setInterval(startRun, task.intervalMs);
    startRun();
  });
  server.addHook('onClose', async () => {
    clearInterval(timer);
    await activeRun;
  });
}
