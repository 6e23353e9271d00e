import { spawnSync } from 'node:child_process';

/** Returns `HERMES_PATH`. Throws unless it is a program that reports a Hermes version. */
export function findHermesPath(): string {
  const hermesPath = process.env.HERMES_PATH;
  const advice = 'See "Tests on Hermes" in docs/development.md.';
  if (!hermesPath) throw new Error(`HERMES_PATH must be set to the path of the Hermes VM. ${advice}`);

  const { stdout, error } = spawnSync(hermesPath, ['-version'], { encoding: 'utf8' });
  if (error || !stdout.includes('HBC bytecode version')) {
    throw new Error(`HERMES_PATH must be the path of the Hermes VM, received "${hermesPath}". ${advice}`);
  }
  return hermesPath;
}

/** Returns the VM's arguments for running `bytecodePath`, which reads `scriptArguments` with `getScriptArguments`. */
export function buildVmArguments(bytecodePath: string, scriptArguments: readonly string[]): string[] {
  // The first flag enables promise jobs, and the second the `hermescli` global.
  return ['-Xmicrotask-queue', '-Xhermes-internal-test-methods', bytecodePath, '--', ...scriptArguments];
}
