import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { MOBILE_DIRECTORY } from '../expo-cli.ts';

const AUTOLINKING_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');

/** Runs a command of Expo's autolinking in apps/mobile, and returns its JSON output. */
export async function runAutolinking<Output>(command: string, platform: 'android' | 'ios'): Promise<Output> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [AUTOLINKING_PATH, command, '--platform', platform, '--json'],
    { cwd: MOBILE_DIRECTORY },
  );
  return JSON.parse(stdout);
}
