import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile');
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Lets the Expo CLI run with no network, no prompt and no generated tsconfig.json. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI in apps/mobile and returns its standard output. A failure's error holds both outputs. */
export async function runExpo(
  commandArguments: readonly string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    maxBuffer: Infinity,
  });
  return stdout;
}
