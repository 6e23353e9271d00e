import { readdirSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../expo-cli.ts';
import { runAutolinking } from './autolinking.ts';

/** Returns a problem for each directory in apps/mobile/modules that the Android build would not link. */
export async function checkLocalModules(): Promise<string[]> {
  const { modules } = await runAutolinking<{ modules: { packageName: string }[] }>('resolve', 'android');
  return readdirSync(path.join(MOBILE_DIRECTORY, 'modules'))
    .filter((name) => !modules.some(({ packageName }) => packageName === name))
    .map((name) => `apps/mobile/modules/${name} is not linked on Android`);
}
