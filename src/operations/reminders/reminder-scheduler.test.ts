import { deleteCredential } from '@/db/repositories/credentials';
import { createPlan } from '@/db/repositories/plans';
import { updateSettings } from '@/db/repositories/settings';
import { addDays } from '@/domain/dates/calendar-date';

import { createTestContext } from '../../../test/create-test-context';
import { createTestStack } from '../../../test/create-test-stack';
import { createCredential, updateCredential } from '../credentials/save-credential';
import { startReminderScheduler } from './reminder-scheduler';

const DAY_MS = 86_400_000;

async function startScheduler() {
  const context = await createTestContext({ isPro: true });
  const stop = startReminderScheduler(context, { onScheduled: jest.fn(), onError: jest.fn() });
  return {
    ...context,
    context,
    stop,
    addCredential: (expiresAt: string | null, remindDaysBefore?: number) =>
      createCredential(context, { name: 'API key', value: 'secret', expiresAt, remindDaysBefore }),
    async readScheduled() {
      await new Promise(setImmediate);
      return context.dependencies.notifications.scheduled;
    },
  };
}

test('schedules 09:00 local time, remindDaysBefore days before expiry', async () => {
  const { addCredential, readScheduled } = await startScheduler();
  const { id } = await addCredential('2027-03-21');
  expect(await readScheduled()).toEqual([
    {
      id: `credential-${id}`,
      title: 'Credential expiring',
      body: 'API key expires in 7 days.',
      deliverAt: new Date(2027, 2, 14, 9).getTime(),
      path: `/credentials/${id}`,
    },
  ]);
});

test.each([
  ['no expiry', null],
  ['a reminder earlier today', '2027-01-18'],
  ['a past expiry', '2026-12-01'],
])('schedules nothing for %s', async (_title, expiresAt) => {
  const { addCredential, readScheduled } = await startScheduler();
  await addCredential(expiresAt);
  expect(await readScheduled()).toEqual([]);
});

test('reschedules after an edit', async () => {
  const { context, addCredential, readScheduled } = await startScheduler();
  const { id } = await addCredential('2027-03-01');
  await updateCredential(context, id, { remindDaysBefore: 0 });
  expect(await readScheduled()).toMatchObject([
    { body: 'API key expires today.', deliverAt: new Date(2027, 2, 1, 9).getTime() },
  ]);
});

test('cancels after a delete', async () => {
  const { database, addCredential, readScheduled } = await startScheduler();
  await deleteCredential(database, (await addCredential('2027-03-01')).id);
  expect(await readScheduled()).toEqual([]);
});

test('removes names when the lock is turned on', async () => {
  const { database, addCredential, readScheduled } = await startScheduler();
  await addCredential('2027-03-01');
  await updateSettings(database, { lockCredentials: true });
  expect(await readScheduled()).toMatchObject([{ body: 'A credential expires in 7 days.' }]);
});

test('makes no system call for a change that affects no reminder', async () => {
  const { dependencies, addCredential, readScheduled } = await startScheduler();
  await readScheduled();
  const replaceScheduled = jest.spyOn(dependencies.notifications, 'replaceScheduled');
  await addCredential(null);
  await readScheduled();
  expect(replaceScheduled).not.toHaveBeenCalled();
});

test('orders renewal and credential reminders together', async () => {
  const { database, addCredential, readScheduled } = await startScheduler();
  const { projectServiceId } = await createTestStack(database);
  await addCredential('2027-03-01');
  await createPlan(database, {
    projectServiceId,
    amountMinor: 2000,
    currency: 'USD',
    period: 'month',
    startDate: '2027-02-01',
    endDate: '2027-03-15',
    remindDaysBefore: 3,
  });
  expect((await readScheduled()).map(({ title }) => title)).toEqual([
    'Vercel renews in 3 days',
    'Credential expiring',
    'Vercel renews in 3 days',
  ]);
});

test('schedules nothing after it is stopped', async () => {
  const { stop, addCredential, readScheduled } = await startScheduler();
  stop();
  await addCredential('2027-03-01');
  expect(await readScheduled()).toEqual([]);
});

describe('with one reminder on each of the next 70 days', () => {
  async function startFullScheduler() {
    const scheduler = await startScheduler();
    for (let dayCount = 70; dayCount >= 1; dayCount -= 1) {
      await scheduler.addCredential(addDays('2027-01-11', dayCount), 0);
    }
    return scheduler;
  }

  test('keeps the earliest 64', async () => {
    const scheduled = await (await startFullScheduler()).readScheduled();
    expect(scheduled).toHaveLength(64);
    expect(scheduled.at(-1)?.deliverAt).toBe(new Date(2027, 2, 16, 9).getTime());
  });

  test('adds later ones on resume', async () => {
    const { dependencies, readScheduled } = await startFullScheduler();
    await readScheduled();
    dependencies.appState.setStatus('background');
    dependencies.clock.advance(2 * DAY_MS);
    dependencies.appState.setStatus('active');
    expect((await readScheduled()).at(-1)?.deliverAt).toBe(new Date(2027, 2, 18, 9).getTime());
  });
});
