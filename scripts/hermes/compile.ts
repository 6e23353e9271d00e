import { execFile } from 'node:child_process';
import { mkdir, mkdtempDisposable, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { getDefaultConfig } from 'expo/metro-config';
import { mergeConfig, runBuild, type MetroConfig } from 'metro';

import { MOBILE_DIRECTORY } from '../expo-cli.ts';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/hermes');
const RUNTIME_DIRECTORY = path.join(import.meta.dirname, 'runtime');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

/** The Node modules that a test may import, with what replaces each on the VM. */
export const NODE_MODULE_STAND_INS: Record<string, string> = {
  'node:buffer': 'buffer',
  'node:crypto': path.join(RUNTIME_DIRECTORY, 'node-crypto.js'),
  'node:util': 'util',
  'node:vm': path.join(RUNTIME_DIRECTORY, 'node-vm.js'),
};
const STAND_INS: Record<string, string> = {
  ...NODE_MODULE_STAND_INS,
  'jest-message-util': path.join(RUNTIME_DIRECTORY, 'jest-utilities.js'),
  'jest-regex-util': path.join(RUNTIME_DIRECTORY, 'jest-utilities.js'),
  'jest-util': path.join(RUNTIME_DIRECTORY, 'jest-utilities.js'),
};
const JEST_PACKAGES = ['expect', 'jest-each', 'jest-mock'];

export interface HermesProgram extends AsyncDisposable {
  bytecodePath: string;
}

function createMetroConfig(): Parameters<typeof runBuild>[0] {
  const overrides: MetroConfig = {
    watchFolders: [ROOT_DIRECTORY],
    serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
    resolver: {
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          // The ES module entries of Jest's packages wrap their CommonJS entries in a way that only Node supports.
          JEST_PACKAGES.includes(moduleName) ? { ...context, isESMImport: false } : context,
          STAND_INS[moduleName] ?? moduleName,
          platform,
        ),
    },
  };
  return mergeConfig(getDefaultConfig(MOBILE_DIRECTORY), overrides);
}

/** Returns the path of the compiler that React Native depends on. */
function findHermescPath(): string {
  const executablePath = HERMESC_PATHS[process.platform];
  if (!executablePath) throw new Error(`hermes-compiler has no hermesc for platform "${process.platform}"`);
  const reactNativePath = createRequire(path.join(MOBILE_DIRECTORY, 'package.json')).resolve('react-native');
  return createRequire(reactNativePath).resolve(`hermes-compiler/${executablePath}`);
}

async function bundleEntry(entryPath: string): Promise<string> {
  const { code } = await runBuild(createMetroConfig(), {
    entry: entryPath,
    platform: 'android',
    dev: false,
    minify: false,
    customTransformOptions: { engine: 'hermes' },
    unstable_transformProfile: 'hermes-stable',
  });
  return code;
}

/**
 * Compiles the module `entrySource` as a release build is compiled: Metro with Expo's configuration, then the
 * project's `hermesc`. It imports by absolute path or package name. Disposing of the result deletes its files.
 */
export async function compileForHermes(entrySource: string): Promise<HermesProgram> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const directory = await mkdtempDisposable(CACHE_DIRECTORY + path.sep);
  const entryPath = path.join(directory.path, 'entry.js');
  const bundlePath = path.join(directory.path, 'bundle.js');
  const bytecodePath = path.join(directory.path, 'bundle.hbc');
  try {
    const globalsPath = path.join(RUNTIME_DIRECTORY, 'phone-globals.js');
    await writeFile(entryPath, `import ${JSON.stringify(globalsPath)};\n${entrySource}`);
    await writeFile(bundlePath, await bundleEntry(entryPath));
    const compilerArguments = ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath];
    await promisify(execFile)(findHermescPath(), compilerArguments);
  } catch (error) {
    await directory.remove();
    throw error;
  }
  return { bytecodePath, [Symbol.asyncDispose]: directory.remove };
}
