// Runs one test file inside the VM. Matchers, mocks and tables are Jest's own; its runner needs Node.
import { Buffer } from 'buffer';
import { expect } from 'expect';
import { bind as bindEach } from 'jest-each';

import { runUntilSettled } from './event-loop.js';
import { jest } from './jest-object.js';
import { getScriptArguments } from './script-arguments.js';

const HOOK_NAMES = ['beforeAll', 'beforeEach', 'afterEach', 'afterAll'];

function createSuite(name) {
  return { name, children: [], beforeAll: [], beforeEach: [], afterEach: [], afterAll: [] };
}

/** Defines Jest's globals, calls `loadFile`, and returns the tree of suites and tests that the file declared. */
function collectSuite(loadFile) {
  const openSuites = [createSuite('')];

  function describe(name, declareTests) {
    const suite = createSuite(name);
    openSuites.at(-1).children.push(suite);
    openSuites.push(suite);
    declareTests();
    openSuites.pop();
  }

  function test(name, body) {
    openSuites.at(-1).children.push({ name, body });
  }

  describe.each = bindEach(describe, false);
  test.each = bindEach(test, false);
  Object.assign(globalThis, { Buffer, describe, expect, jest, test });
  for (const name of HOOK_NAMES) globalThis[name] = (hook) => openSuites.at(-1)[name].push(hook);
  // `toThrow` calls it when it formats a failure.
  process.cwd = () => '/';
  loadFile();
  return openSuites[0];
}

async function runInOrder(tasks) {
  for (const task of tasks) await runUntilSettled(task);
}

async function runTest(body, suites) {
  try {
    await runInOrder([...suites.flatMap((suite) => suite.beforeEach), body]);
  } finally {
    await runInOrder(suites.toReversed().flatMap((suite) => suite.afterEach));
  }
}

function describeError(error) {
  const text = error?.matcherResult ? error.message : (error?.stack ?? String(error));
  return error?.cause ? `${text}\nCaused by: ${describeError(error.cause)}` : text;
}

/** Runs the last of `suites`, which are nested, and adds each test to `counts`. */
async function runSuite(suites, counts) {
  const suite = suites.at(-1);
  await runInOrder(suite.beforeAll);
  for (const child of suite.children) {
    if (child.children) {
      await runSuite([...suites, child], counts);
      continue;
    }
    try {
      await runTest(child.body, suites);
      counts.passed++;
    } catch (error) {
      const names = [...suites.slice(1), child].map(({ name }) => name);
      console.log(`● ${names.join(' › ')}\n\n${describeError(error)}\n`);
      counts.failed++;
    }
  }
  await runInOrder(suite.afterAll);
}

/** Runs the file that the script's argument names. The summary is printed only if the file ran to its end. */
export async function runRequestedFile(loadersByPath) {
  const [testPath] = getScriptArguments();
  const counts = { passed: 0, failed: 0 };
  try {
    await runSuite([collectSuite(loadersByPath[testPath])], counts);
    if (counts.passed + counts.failed === 0) throw new Error('The file declares no test.');
    console.log(`${counts.passed} passed, ${counts.failed} failed`);
  } catch (error) {
    console.log(describeError(error));
  }
}
