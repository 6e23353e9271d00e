import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../expo-cli.ts';
import { runAutolinking } from './autolinking.ts';

const WORKSPACE_DIRECTORY = path.join(MOBILE_DIRECTORY, '../..');
const LIST_PATH = 'apps/mobile/licenses/shipped-packages.json';
/** It is bundled into an asset, so no source map names it. */
const PDF_PACKAGE_DIRECTORY = 'node_modules/pdfjs-dist';
/** Captures the innermost package of a path that starts at the workspace root. */
const PACKAGE_DIRECTORY_PATTERN = /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;

async function findNativeModulePaths(platform: 'android' | 'ios'): Promise<string[]> {
  const expoModules = await runAutolinking<Record<string, { path: string }>>('search', platform);
  const { dependencies } = await runAutolinking<{ dependencies: Record<string, { root: string }> }>(
    'react-native-config',
    platform,
  );
  return [
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(dependencies).map(({ root }) => root),
  ].map((modulePath) => path.relative(WORKSPACE_DIRECTORY, modulePath));
}

/**
 * Compares the list behind the licenses screen with the packages of `bundleSources` and of the linked native
 * modules. If they differ, it rewrites the list and returns the differences as problems.
 */
export async function checkLicenses(bundleSources: string[]): Promise<string[]> {
  const shippedPaths = [
    ...bundleSources,
    ...(await findNativeModulePaths('android')),
    ...(await findNativeModulePaths('ios')),
    PDF_PACKAGE_DIRECTORY,
  ];
  const shipped = new Set(
    shippedPaths.flatMap((shippedPath) => PACKAGE_DIRECTORY_PATTERN.exec(shippedPath)?.[1] ?? []),
  );
  const listPath = path.join(WORKSPACE_DIRECTORY, LIST_PATH);
  const listed = new Set<string>(JSON.parse(await readFile(listPath, 'utf8')));
  const problems = [
    ...[...shipped].filter((directory) => !listed.has(directory)).map((directory) => `lacked ${directory}`),
    ...[...listed].filter((directory) => !shipped.has(directory)).map((directory) => `had ${directory}`),
  ];
  if (problems.length === 0) return [];

  await writeFile(listPath, `${JSON.stringify([...shipped].sort(), null, 2)}\n`);
  return [`${LIST_PATH} was out of date and has been rewritten; commit it. It ${problems.join(', ')}`];
}
