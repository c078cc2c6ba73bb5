import { createSerialQueue } from './serial-queue';

test('starts a task after the previous one settles', async () => {
  const enqueue = createSerialQueue();
  const events: string[] = [];
  await Promise.all([
    enqueue(async () => {
      await new Promise(setImmediate);
      events.push('first');
    }),
    enqueue(async () => events.push('second')),
  ]);
  expect(events).toEqual(['first', 'second']);
});

test('runs the next task after a rejection', async () => {
  const enqueue = createSerialQueue();
  await expect(enqueue(() => Promise.reject(new Error('task failed')))).rejects.toThrow('failed');
  expect(await enqueue(async () => 'result')).toBe('result');
});
