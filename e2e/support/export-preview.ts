import path from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from '../../scripts/expo-cli.ts';

export const PREVIEW_OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev/dist');

/** Makes a production web build of the preview's entry point, unless `SKIP_EXPORT` is set. */
export async function exportPreview(exportFlags: readonly string[] = []) {
  if (process.env.SKIP_EXPORT) return;
  await runExpo([
    'export',
    '--platform',
    'web',
    ...exportFlags,
    '--output-dir',
    PREVIEW_OUTPUT_DIRECTORY,
    'dev',
  ]);
}

/** Playwright's global setup. Without minification the build is faster and its stack traces are readable. */
export default function exportUnminifiedPreview() {
  return exportPreview(['--no-minify']);
}
