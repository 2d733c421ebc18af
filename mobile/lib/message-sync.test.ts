import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { startMessageSync } from './message-sync';
import { createQueries, createRecentMessagesQuery } from './queries';

const THREAD_ID = 'thread-1';
const OWN_MESSAGE = { threadId: THREAD_ID, sequence: 1, senderRole: 'seafarer', readAt: null };

let api, controller, listeners, messagesQuery, queries, queryClient, serverMessages;

beforeEach(async () => {
  jest.useFakeTimers();
  serverMessages = [OWN_MESSAGE];
  api = {
    listThreads: jest.fn(async () => ({ items: [{ id: THREAD_ID, lastMessage: serverMessages[0] }] })),
    listRecentMessages: async () => ({ items: serverMessages }),
  };
  controller = new AbortController();
  queries = createQueries(api);
  messagesQuery = createRecentMessagesQuery(api, THREAD_ID);
  queryClient = new QueryClient();
  queryClient.setQueryData(queries.memberships.queryKey, { items: [] });
  for (const query of [queries.threads, messagesQuery])
    new QueryObserver(queryClient, query).subscribe(() => undefined);

  async function connectRealtime(_connection, realtimeListeners) {
    listeners = realtimeListeners;
    return { reconnectNow: jest.fn() };
  }
  startMessageSync(
    { services: { backend: { connectRealtime } } },
    { api, queries, queryClient, signal: controller.signal },
  );
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => controller.abort());

test('a burst of events fetches the threads at its start and once after it', async () => {
  api.listThreads.mockClear();
  for (let sequence = 2; sequence <= 100; sequence++) {
    serverMessages = [{ ...OWN_MESSAGE, sequence }, ...serverMessages];
    listeners['message:new'](serverMessages[0]);
  }
  await jest.advanceTimersByTimeAsync(0);
  expect(api.listThreads).toHaveBeenCalledTimes(2);
  expect(queryClient.getQueryData(queries.threads.queryKey).items[0].lastMessage.sequence).toBe(100);
});

test('reconnecting fetches a missed read receipt', async () => {
  serverMessages = [{ ...OWN_MESSAGE, readAt: '2027-01-08T10:00:00.000Z' }];
  listeners.connect();
  await jest.advanceTimersByTimeAsync(0);
  expect(queryClient.getQueryData(messagesQuery.queryKey).items).toEqual(serverMessages);
});

test.each([
  ['system', true],
  ['company', false],
])('a missed %s message invalidates the memberships: %s', async (senderRole, expected) => {
  serverMessages = [{ ...OWN_MESSAGE, sequence: 2, senderRole }, OWN_MESSAGE];
  listeners.connect();
  await jest.advanceTimersByTimeAsync(0);
  expect(queryClient.getQueryState(queries.memberships.queryKey).isInvalidated).toBe(expected);
});
