import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 90_000;

export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isSatisfied())) await setTimeout(5, undefined, { signal });
}
