import { KeyedQueue } from './keyed-queue.ts';

test('a task waits for the earlier task of its key only', async () => {
  const queue = new KeyedQueue();
  const firstTask = Promise.withResolvers<undefined>();
  const startedKeys: string[] = [];
  const queueTask = (key: string) =>
    queue.runTask(key, async () => {
      startedKeys.push(key);
    });
  const blockedTasks = [queue.runTask('blocked', () => firstTask.promise), queueTask('blocked')];

  await queueTask('other');
  firstTask.resolve(undefined);
  await Promise.all(blockedTasks);

  expect(startedKeys).toEqual(['other', 'blocked']);
});

test('a failed task does not fail the next', async () => {
  const queue = new KeyedQueue();

  const outcomes = await Promise.allSettled([
    queue.runTask('key', () => Promise.reject(new Error('failure'))),
    queue.runTask('key', () => Promise.resolve()),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
