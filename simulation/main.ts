import { fork } from 'node:child_process';
import { on } from 'node:events';
import { availableParallelism } from 'node:os';

import { z } from 'zod';

import { EventLog } from './event-log.ts';
import type { SeedResult } from './worker.ts';

const CI_RUN_COUNT = 36;
const RUNS_PER_PROGRESS_LINE = 50;
/** Starting a worker costs as much as about five runs. */
const MIN_RUNS_PER_WORKER = 12;
const WORKER_FLAGS = ['--max-semi-space-size=64', '--single-threaded-gc'];

const environmentSchema = z.object({
  /** The first seed. The runs use consecutive seeds. */
  SIMULATION_SEED: z.coerce.number().int().optional(),
  SIMULATION_RUN_COUNT: z.coerce.number().int().positive().optional(),
  SIMULATION_WORKER_COUNT: z.coerce.number().int().positive().default(Math.min(4, availableParallelism())),
  SIMULATION_TRACE: z.stringbool().default(false),
});

function readOptions() {
  const { data, error } = environmentSchema.safeParse(process.env);
  if (error) {
    console.error(z.prettifyError(error));
    process.exit(1);
  }
  const runCount = data.SIMULATION_RUN_COUNT ?? (data.SIMULATION_SEED === undefined ? CI_RUN_COUNT : 1);
  return {
    firstSeed: data.SIMULATION_SEED ?? 1,
    runCount,
    workerCount: Math.min(data.SIMULATION_WORKER_COUNT, Math.ceil(runCount / MIN_RUNS_PER_WORKER)),
    shouldPrintTrace: data.SIMULATION_TRACE,
  };
}

const { firstSeed, runCount, workerCount, shouldPrintTrace } = readOptions();
const pendingSeeds = Array.from({ length: runCount }, (_, index) => firstSeed + index);
const totals = new EventLog();
const failedSeeds: number[] = [];
let passedCount = 0;

function reportResult(seed: number, { failure, trace, counts }: SeedResult) {
  totals.addCounts(counts);
  if (shouldPrintTrace) console.log(trace.join('\n'));
  if (seed % RUNS_PER_PROGRESS_LINE === 0) console.log(`Finished seed ${seed}`);
  if (failure === undefined) {
    passedCount += 1;
    return;
  }
  failedSeeds.push(seed);
  console.log(`Seed ${seed} failed: ${failure}`);
  console.log(`Reproduce it with: SIMULATION_SEED=${seed} SIMULATION_TRACE=1 npm run test:simulation`);
}

/** Passes seeds to a new worker process until none is pending. */
async function runWorker() {
  const worker = fork(new URL('worker.ts', import.meta.url), {
    execArgv: [...process.execArgv, ...WORKER_FLAGS],
    serialization: 'advanced',
  });
  const results = on(worker, 'message', { close: ['exit'] });
  while (pendingSeeds.length > 0) {
    const seed = pendingSeeds.shift()!;
    worker.send(seed);
    const { done, value } = await results.next();
    if (done) return reportResult(seed, { ...new EventLog(), failure: 'the worker process exited' });
    reportResult(seed, value[0]);
  }
  worker.disconnect();
}

// The current runs finish first, so that the workers drop their databases.
process.on('SIGINT', () => pendingSeeds.splice(0));
console.log(`Running seeds ${firstSeed} to ${firstSeed + runCount - 1}`);
await Promise.all(Array.from({ length: workerCount }, runWorker));

console.log(`\n${totals.formatCounts()}\n`);
if (failedSeeds.length > 0)
  console.log(`Failed seeds: ${failedSeeds.sort((first, second) => first - second).join(', ')}`);
console.log(`${passedCount} passed, ${failedSeeds.length} failed`);
process.exitCode = passedCount === runCount ? 0 : 1;
