// Runs tests on the Hermes VM, each file in a process of its own. The command's arguments filter by path.
import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Semaphore } from 'async-mutex';

import { compileForHermes, ROOT_DIRECTORY } from './compile.ts';
import { findTestFiles, type TestFile } from './select-tests.ts';
import { buildVmArguments, findHermesPath } from './vm.ts';

/** Ends a file that loops synchronously. The VM itself detects a promise that never settles. */
const FILE_TIMEOUT_MS = 300_000;
const RUNNER_PATH = path.join(import.meta.dirname, 'runtime/test-runner.js');
/** The last line that the runner prints. */
const SUMMARY_PATTERN = /^(\d+) passed, (\d+) failed\n$/m;

interface FileResult {
  hasPassed: boolean;
  passedTestCount: number;
}

function buildEntrySource(testPaths: readonly string[]): string {
  const loaders = testPaths.map(
    (testPath) =>
      `${JSON.stringify(testPath)}: () => require(${JSON.stringify(path.join(ROOT_DIRECTORY, testPath))})`,
  );
  return `require(${JSON.stringify(RUNNER_PATH)}).runRequestedFile({ ${loaders.join(',\n')} });`;
}

function runTestFile(hermesPath: string, bytecodePath: string, testPath: string): Promise<FileResult> {
  const options = { timeout: FILE_TIMEOUT_MS, maxBuffer: Infinity };
  return new Promise((resolve) => {
    execFile(hermesPath, buildVmArguments(bytecodePath, [testPath]), options, (error, stdout, stderr) => {
      const [, passedCount = '0', failedCount] = SUMMARY_PATTERN.exec(stdout) ?? [];
      const hasPassed = !error && failedCount === '0';
      if (!hasPassed) console.error(`FAIL ${testPath}\n${stdout}${stderr}`);
      if (error?.killed) console.error(`The file did not finish within ${FILE_TIMEOUT_MS} ms.`);
      resolve({ hasPassed, passedTestCount: Number(passedCount) });
    });
  });
}

function printOmittedFiles(testFiles: readonly TestFile[]): void {
  for (const [requirement, files] of Map.groupBy(testFiles, (file) => file.missingRequirement)) {
    if (requirement === undefined) continue;
    console.log(`Left out, because they need ${requirement}:`);
    for (const { testPath } of files) console.log(`  ${testPath}`);
  }
  console.log('Left out, because they render with React Native: all *.test.tsx files\n');
}

async function runTests(pathFilters: readonly string[]): Promise<boolean> {
  const hermesPath = findHermesPath();
  const testFiles = await findTestFiles(pathFilters);
  printOmittedFiles(testFiles);
  const testPaths = testFiles.filter((file) => !file.missingRequirement).map((file) => file.testPath);
  if (testPaths.length === 0) {
    throw new Error(`No test that runs on Hermes matches the path filters ${JSON.stringify(pathFilters)}.`);
  }

  await using program = await compileForHermes(buildEntrySource(testPaths));
  const semaphore = new Semaphore(availableParallelism());
  const results = await Promise.all(
    testPaths.map((testPath) =>
      semaphore.runExclusive(() => runTestFile(hermesPath, program.bytecodePath, testPath)),
    ),
  );
  const failedFileCount = results.filter((result) => !result.hasPassed).length;
  const passedTestCount = results.reduce((count, result) => count + result.passedTestCount, 0);
  console.log(
    `Hermes: ${passedTestCount} tests passed; ${failedFileCount} of ${results.length} files failed`,
  );
  return failedFileCount === 0;
}

try {
  process.exitCode = (await runTests(process.argv.slice(2))) ? 0 : 1;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
