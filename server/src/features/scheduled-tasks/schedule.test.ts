import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test-support/test-server';
import { users } from '../../db/schema';
import { startScheduledTasks } from './schedule';

const { database, services, registerSeafarer } = await setUpTestServer();
const { taskQueue } = services;

test('the server schedules each task', async () => {
  const queueNames = (await taskQueue.getSchedules()).map(({ name }) => name);
  expect(queueNames.toSorted()).toEqual(['erasure', 'expiry-reminders', 'staff-digest']);
});

test('a worker runs a queued task with the current date', async () => {
  await registerSeafarer();
  await database.update(users).set({ deletionRequestedAt: '2020-01-01T00:00:00.000Z' });
  await taskQueue.send('erasure');
  await startScheduledTasks(services);
  await expect.poll(() => database.$count(users), { timeout: 20_000 }).toBe(0);
});
