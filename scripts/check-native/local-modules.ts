import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { MOBILE_DIRECTORY } from '../expo-cli.ts';

const AUTOLINKING_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');

/** Returns a problem for each directory in apps/mobile/modules that the Android build would not link. */
export async function checkLocalModules(): Promise<string[]> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [AUTOLINKING_PATH, 'resolve', '--platform', 'android', '--json'],
    { cwd: MOBILE_DIRECTORY },
  );
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(stdout);
  return readdirSync(path.join(MOBILE_DIRECTORY, 'modules'))
    .filter((name) => !modules.some(({ packageName }) => packageName === name))
    .map((name) => `apps/mobile/modules/${name} is not linked on Android`);
}
