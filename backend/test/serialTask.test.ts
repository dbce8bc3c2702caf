import { expect, test, vi } from 'vitest';
import { createSerialTask } from '../src/common/serialTask';

test('calls made during a run share one run that starts after it', async () => {
  const finishFunctions = [];
  const task = createSerialTask(() => new Promise(resolve => finishFunctions.push(resolve)));
  const runs = [task.run()];
  await vi.waitUntil(() => finishFunctions.length === 1);

  runs.push(task.run(), task.run());
  await new Promise(setImmediate);
  expect(finishFunctions).toHaveLength(1);

  finishFunctions[0]();
  await vi.waitUntil(() => finishFunctions.length === 2);
  finishFunctions[1]();
  await Promise.all(runs);
  expect(finishFunctions).toHaveLength(2);
});

test('a failed run does not stop the next one', async () => {
  const task = createSerialTask(vi.fn().mockRejectedValueOnce(new Error('write failed')));
  await expect(task.run()).rejects.toThrow('write failed');
  await expect(task.run()).resolves.toBeUndefined();
});
