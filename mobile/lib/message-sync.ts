import { createOfflineError } from '@berthbook/client/api-error';
import type { RealtimeClient } from '@berthbook/client/realtime';
import { LIMITS } from '@berthbook/domain/limits';
import type { Message } from '@berthbook/domain/schemas/message';
import type { MessageSend } from '@berthbook/domain/schemas/realtime';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { refreshHiringQueries, updateCachedItems } from './cache-updates';
import { createRecentMessagesQuery, getCachedItems, RECENT_MESSAGES_KEY } from './queries';
import { isPersistedDataEvent } from './query-persistence';
import type { ScopeDependencies, SessionCore } from './session-core';

export interface MessageSync {
  sendMessage: (request: MessageSend) => Promise<void>;
}

/** Keeps threads and their recent messages current. Events are hints; the server's lists are the record. */
export function startMessageSync(
  { services }: ScopeDependencies,
  { api, connection, queries, queryClient, signal }: SessionCore,
): MessageSync {
  let realtimePromise: Promise<RealtimeClient> | null = null;
  let isThreadsRefetchQueued = false;

  /** Events that arrive during a fetch share one later fetch. Restarting it for each would starve a slow link. */
  async function refetchThreads(): Promise<void> {
    if (isThreadsRefetchQueued) return;
    const filters = { queryKey: queries.threads.queryKey };
    if (queryClient.isFetching(filters) > 0) {
      isThreadsRefetchQueued = true;
      await queryClient.refetchQueries(filters, { cancelRefetch: false });
      isThreadsRefetchQueued = false;
    }
    await queryClient.invalidateQueries(filters);
  }

  /** A missed read receipt or acknowledgement changes messages without adding one. */
  function refetchAfterConnect(): void {
    void refetchThreads();
    void queryClient.invalidateQueries({ queryKey: RECENT_MESSAGES_KEY });
  }

  function refetchThread({ threadId }: { threadId: string }): void {
    void refetchThreads();
    void queryClient.invalidateQueries({ queryKey: createRecentMessagesQuery(api, threadId).queryKey });
  }

  function storeMessage(message: Message): void {
    const query = createRecentMessagesQuery(api, message.threadId);
    const newestSequence = getCachedItems(queryClient, query)?.[0]?.sequence;
    // After a missed event, the refetched threads show the gap and `fetchMissingMessages` fills it.
    if (newestSequence === message.sequence - 1)
      updateCachedItems(queryClient, query, (items) => [message, ...items].slice(0, LIMITS.listPageSize));
    void refetchThreads();
    if (message.senderRole === 'system') refreshHiringQueries(queryClient, queries);
  }

  async function fetchMessagesAfter(threadId: string, cachedSequence: number): Promise<void> {
    const query = createRecentMessagesQuery(api, threadId);
    await queryClient.cancelQueries({ queryKey: query.queryKey });
    await queryClient.prefetchQuery({ ...query, staleTime: 0 });
    const hasMissedNotice = getCachedItems(queryClient, query)?.some(
      ({ sequence, senderRole }) => sequence > cachedSequence && senderRole === 'system',
    );
    if (hasMissedNotice) refreshHiringQueries(queryClient, queries);
  }

  function fetchMissingMessages(): void {
    for (const { id, lastMessage } of getCachedItems(queryClient, queries.threads) ?? []) {
      const query = createRecentMessagesQuery(api, id);
      const newestSequence = getCachedItems(queryClient, query)?.[0]?.sequence ?? 0;
      if (lastMessage && lastMessage.sequence > newestSequence) void fetchMessagesAfter(id, newestSequence);
    }
  }

  function getRealtimeClient(): Promise<RealtimeClient> {
    realtimePromise ??= services.backend
      .connectRealtime(connection, {
        connect: refetchAfterConnect,
        'message:new': storeMessage,
        'thread:read': refetchThread,
        'thread:updated': refetchThread,
      })
      .catch(() => {
        // In a browser the socket code is downloaded on demand, which fails offline.
        realtimePromise = null;
        throw createOfflineError();
      });
    return realtimePromise;
  }

  function resumeConnection(isActive: boolean): void {
    if (isActive)
      getRealtimeClient().then(
        (client) => client.reconnectNow(),
        () => undefined,
      );
  }

  const unsubscribers = [
    queryClient.getQueryCache().subscribe((event) => {
      if (isPersistedDataEvent(event) && event.query.queryKey[1] === queries.threads.queryKey[1])
        fetchMissingMessages();
    }),
    onlineManager.subscribe(resumeConnection),
    focusManager.subscribe(resumeConnection),
  ];
  signal.addEventListener('abort', () => unsubscribers.forEach((unsubscribe) => unsubscribe()));
  resumeConnection(true);
  fetchMissingMessages();

  return {
    sendMessage: async (request) => {
      if (!onlineManager.isOnline()) throw createOfflineError();
      storeMessage(await (await getRealtimeClient()).sendMessage(request));
    },
  };
}
