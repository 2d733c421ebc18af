import { createDocumentCache } from '@/lib/document-cache';
import { createQueries } from '@/lib/queries';
import { createTabCoordinator } from '@/services/tabs/platform-tab-coordinator';
import { buildDocumentViews, type DocumentView } from '@/sync/outbox/document-view';
import { openOutbox, type Outbox } from '@/sync/outbox/outbox';
import type { SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import type { Session } from '@berthbook/domain/schemas/auth';
import { QueryClient } from '@tanstack/react-query';
import { createSteppedApi, createSteppedStorage, type StepQueue, type WaitForStep } from './outbox-steps';
import { SEAFARER, type TestDevice } from './test-device';

export interface OutboxSession {
  outbox: Outbox;
  listDocuments: () => DocumentView[];
  deleteDocument: (documentId: string) => Promise<void>;
  revokeToken: () => Promise<void>;
}

/** Runs the real outbox and document cache, with every storage and network call going through a `StepQueue`. */
export interface OutboxPhone {
  startSession: (email: string) => Promise<OutboxSession>;
  /** False after `endSession`, `killProcess` or a 401. */
  hasSession: () => boolean;
  endSession: () => void;
  /** No code of the process runs again. A request that it has sent can still reach the server. */
  killProcess: () => void;
}

function logIn({ backend }: TestDevice, email: string): Promise<Session> {
  return backend.createApi({}).logIn({ email, password: SEAFARER.password });
}

/** The backend without steps or faults. */
export async function createDirectApi(device: TestDevice, email: string): Promise<SeafarerApi> {
  return device.backend.createApi({ token: (await logIn(device, email)).token });
}

export function createOutboxPhone(testDevice: TestDevice, steps: StepQueue): OutboxPhone {
  const { backend, deviceServices } = testDevice;
  let currentProcess = { isKilled: false, tabs: createTabCoordinator() };
  let sessionController: AbortController | null = null;

  async function startSession(email: string): Promise<OutboxSession> {
    const appProcess = currentProcess;
    const controller = new AbortController();
    const { signal } = controller;
    sessionController = controller;
    const waitForProcessStep: WaitForStep = async () => {
      const fault = await steps.waitForStep();
      return appProcess.isKilled ? new Promise(() => undefined) : fault;
    };

    const session = { ...(await logIn(testDevice, email)), isPersistent: true };
    const directApi = await createDirectApi(testDevice, email);
    const api = createSteppedApi(
      backend.createApi({ token: session.token, onUnauthorized: () => controller.abort() }),
      { waitForRequest: steps.waitForStep, waitForResponse: waitForProcessStep, signal },
    );
    const storage = createSteppedStorage(deviceServices.storage, waitForProcessStep);
    const device = { ...deviceServices, storage, tabs: appProcess.tabs };
    const queries = createQueries(api);
    const { queryKey } = queries.documents;
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    queryClient.setQueryData(queryKey, await directApi.listDocuments());
    const documentCache = createDocumentCache({
      session,
      device,
      queries,
      queryClient,
      signal,
      waitForCacheWrites: waitForProcessStep,
      fileCache: { storeUploadedFile: waitForProcessStep },
    });
    const outbox = await openOutbox({
      userId: session.user.id,
      api,
      device,
      documentCache,
      signal,
      isOnline: () => true,
      areScansHeld: () => false,
    });
    outbox.requestSync();

    function listDocuments(): DocumentView[] {
      return buildDocumentViews(
        queryClient.getQueryData(queryKey).items,
        outbox.entryStore.getState().entries,
      );
    }

    /** As in the app, a synced document is deleted without the outbox. */
    async function deleteDocument(documentId: string): Promise<void> {
      await outbox.deleteDocument(documentId);
      if (!listDocuments().some(({ id }) => id === documentId)) return;
      await directApi.deleteDocument(documentId);
      await documentCache.removeDocument(documentId);
    }

    let revocation: Promise<void> | undefined;
    const revokeToken = (): Promise<void> =>
      (revocation ??= backend.createApi({ token: session.token }).logOut());
    return { outbox, listDocuments, deleteDocument, revokeToken };
  }

  return {
    startSession,
    hasSession: () => sessionController?.signal.aborted === false,
    endSession: () => sessionController?.abort(),
    killProcess() {
      currentProcess.isKilled = true;
      currentProcess = { isKilled: false, tabs: createTabCoordinator() };
      sessionController?.abort();
    },
  };
}
