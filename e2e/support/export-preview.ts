import path from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from '../../scripts/expo-cli.ts';

export const PREVIEW_OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev/dist');

/** Makes an unminified production web build of the preview's entry point, unless `SKIP_EXPORT` is set. */
export default async function exportPreview() {
  if (process.env.SKIP_EXPORT) return;
  await runExpo([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    PREVIEW_OUTPUT_DIRECTORY,
    'dev',
  ]);
}
