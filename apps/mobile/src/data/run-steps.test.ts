import { runSteps } from './run-steps.ts';

const STEP_DURATION_MS = 1_000;

function* generateSlowSteps(events: string[]) {
  for (const completedCount of [1, 2]) {
    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + STEP_DURATION_MS);
    events.push(`step ${completedCount}`);
    yield { completedCount, totalCount: 2 };
  }
}

afterEach(() => jest.restoreAllMocks());

test('a pending timer runs between two slow steps', async () => {
  const events: string[] = [];
  setTimeout(() => events.push('timer'), 0);

  await runSteps(generateSlowSteps(events), { signal: new AbortController().signal, onProgress: () => {} });

  expect(events).toEqual(['step 1', 'timer', 'step 2']);
});

test('no step runs after an abort', async () => {
  const events: string[] = [];
  const controller = new AbortController();

  const run = runSteps(generateSlowSteps(events), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(run).rejects.toMatchObject({ name: 'AbortError' });
  expect(events).toEqual(['step 1']);
});
