import { coalesceRuns, createMutex, getBackoffDelayMs } from './concurrency';

test('a mutex starts a task only after the previous one has ended', async () => {
  const runExclusive = createMutex();
  const events: string[] = [];

  await Promise.all([
    runExclusive(async () => {
      await Promise.resolve();
      events.push('first ended');
    }),
    runExclusive(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first ended', 'second started']);
});

test('a failed task does not block the mutex', async () => {
  const runExclusive = createMutex();
  await runExclusive(() => Promise.reject(new Error('failure'))).catch(() => undefined);

  await expect(runExclusive(async () => 'result')).resolves.toBe('result');
});

test('calls during a run share one further run', async () => {
  const task = jest.fn(async () => undefined);
  const run = coalesceRuns(task);
  let laterRuns: Promise<unknown> = Promise.resolve();
  task.mockImplementationOnce(async () => {
    laterRuns = Promise.all([run(), run(), run()]);
  });

  await run();
  await laterRuns;

  expect(task).toHaveBeenCalledTimes(2);
});

test('the backoff doubles from 1 s and stays at 60 s', () => {
  expect([1, 2, 3, 7, 5000].map(getBackoffDelayMs)).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});
