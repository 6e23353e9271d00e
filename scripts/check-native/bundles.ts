import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from '../expo-cli.ts';
import { checkLicenses } from './licenses.ts';

export const MAX_BUNDLE_BYTES = 10_000_000;
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://setlist.example',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://setlist.example/privacy',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@setlist.example',
};
const ENTRY_SOURCE = '/apps/mobile/index.ts';
/** Matched against the paths in a source map, which start at the workspace root. */
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(apps|packages)\/[^/]+\/(dev|test)\//,
  /^\/(apps|packages)\/.+\.test\.tsx?$/,
  /^\/(apps\/server|bench|e2e|scripts)\//,
  /\/node_modules\/(react-native-web|@sqlite\.org|@testing-library)\//,
];

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

async function readSources(bundlePath: string): Promise<string[]> {
  return JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')).sources;
}

async function checkBundle(platform: string, bundlePath: string): Promise<string[]> {
  const { size } = await stat(bundlePath);
  const sources = await readSources(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)))
    .map((source) => `contains ${source}`);
  // If the format of the paths changed, the patterns would match nothing and pass.
  if (!sources.includes(ENTRY_SOURCE)) problems.push(`has a source map without ${ENTRY_SOURCE}`);
  if (path.extname(bundlePath) !== '.hbc') problems.push('is not Hermes bytecode');
  if (size > MAX_BUNDLE_BYTES) problems.push(`has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

/** Exports the production entry point, and returns the path of each platform's bundle. */
export async function exportBundles(): Promise<Record<'iOS' | 'Android', string>> {
  await runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], RELEASE_SETTINGS);
  const metadataPath = path.join(OUTPUT_DIRECTORY, 'metadata.json');
  const { fileMetadata }: ExportMetadata = JSON.parse(await readFile(metadataPath, 'utf8'));
  return {
    iOS: path.join(OUTPUT_DIRECTORY, fileMetadata.ios.bundle),
    Android: path.join(OUTPUT_DIRECTORY, fileMetadata.android.bundle),
  };
}

/** Exports both bundles and returns their problems. */
export async function checkBundles(): Promise<string[]> {
  const bundlePaths = await exportBundles();
  return [
    ...(await checkBundle('iOS', bundlePaths.iOS)),
    ...(await checkBundle('Android', bundlePaths.Android)),
    ...(await checkLicenses([
      ...(await readSources(bundlePaths.iOS)),
      ...(await readSources(bundlePaths.Android)),
    ])),
  ];
}
