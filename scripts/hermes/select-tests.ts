import { globSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { build, type Metafile } from 'esbuild';

import { NODE_MODULE_STAND_INS, ROOT_DIRECTORY } from './compile.ts';

/** A `*.test.tsx` file renders with React Native, so only `*.test.ts` files are candidates. */
const TEST_GLOBS = ['packages/*/{src,test}/**/*.test.ts', 'apps/mobile/{src,test}/**/*.test.ts'];
/** What the VM lacks, with the pattern of the imports that need it. */
const IMPORT_REQUIREMENTS: Record<string, RegExp> = {
  SQLite: /^node:sqlite$|op-sqlite/,
  'React Native': /react-native|^@?expo\b/,
  Intl: /^(react-intl|intl-messageformat|@formatjs\/intl)/,
  'a browser': /^pdfjs-dist/,
};
/** What the VM lacks, with the pattern of the source text that needs it. */
const GLOBAL_REQUIREMENTS: Record<string, RegExp> = {
  Intl: /\bnew Intl\./,
  "React Native's fetch": /(?<![.\w])fetch\(/,
};

export interface TestFile {
  /** Relative to the project's root. */
  testPath: string;
  /** What the test needs and the VM lacks. A test without it runs. */
  missingRequirement: string | undefined;
}

/** Returns the project's files that `testPaths` import, with the imports of each. Type imports do not count. */
async function readImportGraph(testPaths: string[]): Promise<Metafile['inputs']> {
  const { metafile } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: testPaths,
    bundle: true,
    splitting: true,
    format: 'esm',
    metafile: true,
    write: false,
    outdir: 'unused',
    logLevel: 'silent',
    tsconfigRaw: {},
    plugins: [
      {
        name: 'project-source-only',
        setup: ({ onResolve }) =>
          onResolve({ filter: /./ }, ({ path: specifier }) =>
            /^@setlist\/|\.(tsx?|cjs|json)$/.test(specifier) ? undefined : { external: true },
          ),
      },
    ],
  });
  return metafile.inputs;
}

function findMatchingName(patterns: Record<string, RegExp>, texts: readonly string[]): string | undefined {
  return Object.entries(patterns).find(([, pattern]) => texts.some((text) => pattern.test(text)))?.[0];
}

function findMissingRequirement(testPath: string, graph: Metafile['inputs']): string | undefined {
  const sourcePaths = new Set([testPath]);
  const specifiers: string[] = [];
  for (const sourcePath of sourcePaths) {
    for (const { path: importedPath, external } of graph[sourcePath]?.imports ?? []) {
      if (external) specifiers.push(importedPath);
      else sourcePaths.add(importedPath);
    }
  }
  return (
    findMatchingName(IMPORT_REQUIREMENTS, specifiers) ??
    specifiers.find((specifier) => isBuiltin(specifier) && !(specifier in NODE_MODULE_STAND_INS)) ??
    findMatchingName(
      GLOBAL_REQUIREMENTS,
      [...sourcePaths].map((sourcePath) => readFileSync(path.join(ROOT_DIRECTORY, sourcePath), 'utf8')),
    )
  );
}

/** Returns the test files whose path contains one of `pathFilters`, or all of them if it is empty. */
export async function findTestFiles(pathFilters: readonly string[]): Promise<TestFile[]> {
  const testPaths = globSync(TEST_GLOBS, { cwd: ROOT_DIRECTORY })
    .map((testPath) => testPath.replaceAll(path.sep, '/'))
    .filter((testPath) => pathFilters.length === 0 || pathFilters.some((filter) => testPath.includes(filter)))
    .sort();
  const graph = await readImportGraph(testPaths);
  return testPaths.map((testPath) => ({
    testPath,
    missingRequirement: findMissingRequirement(testPath, graph),
  }));
}
