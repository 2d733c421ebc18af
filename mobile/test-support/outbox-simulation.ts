import { deepStrictEqual } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import { buildEdit, toDocumentModel, type DocumentModel, type FormChanges } from './outbox-model';
import { createDirectApi, createOutboxPhone, type OutboxSession } from './outbox-phone';
import { createStepQueue, flushPromises, type Fault } from './outbox-steps';
import { createTestDevice } from './test-device';

const EMAILS = ['ana@example.com', 'ben@example.com'];
const MAX_STEP_COUNT = 2000;

export type Command =
  | { type: 'create'; changes: FormChanges }
  | { type: 'edit'; documentIndex: number; changes: FormChanges }
  | { type: 'delete'; documentIndex: number }
  | { type: 'run'; steps: { index: number; fault: Fault | null }[] }
  | { type: 'fire-timers' | 'kill' | 'revoke-token' | 'switch-user' };

interface Account {
  email: string;
  model: DocumentModel;
  /** The result of a change that has not been confirmed. After a kill, either model is correct. */
  unconfirmedModel: DocumentModel | null;
}

/** Checks the visible documents against the model after each step, and the server's at the end. */
export async function runSimulation(commands: Command[]): Promise<void> {
  const device = createTestDevice();
  const steps = createStepQueue();
  const phone = createOutboxPhone(device, steps);
  let [account, otherAccount] = EMAILS.map((email): Account => ({
    email,
    model: {},
    unconfirmedModel: null,
  }));
  let session: OutboxSession | null = null;
  let nameCount = 0;

  /** True when the app has launched and is not saving. */
  function isInteractive(): boolean {
    return session !== null && account.unconfirmedModel === null;
  }

  async function startSession(): Promise<void> {
    session = null;
    session = await phone.startSession(account.email);
    const visibleModel = toDocumentModel(session.listDocuments());
    if (isDeepStrictEqual(visibleModel, account.unconfirmedModel)) account.model = visibleModel;
    account.unconfirmedModel = null;
  }

  /** Signs in again after a kill, a 401 or a user switch, once no save is running. */
  async function restoreSession(): Promise<void> {
    if (phone.hasSession() || (session && account.unconfirmedModel)) return;
    void startSession();
    await flushPromises();
  }

  async function runStep(index?: number, fault?: Fault | null): Promise<void> {
    await steps.runStep(index, fault);
    await restoreSession();
    if (isInteractive()) deepStrictEqual(toDocumentModel(session.listDocuments()), account.model);
  }

  async function runUntil(isDone: () => boolean): Promise<void> {
    for (let stepCount = 0; !isDone(); stepCount += 1) {
      if (stepCount > MAX_STEP_COUNT) {
        throw new Error(`No progress. Outbox: ${JSON.stringify(session?.outbox.entryStore.getState())}`);
      }
      if (!steps.hasSteps()) await runCommand({ type: 'fire-timers' });
      await runStep();
    }
  }

  async function trackChange(change: Promise<void>, nextModel: DocumentModel): Promise<void> {
    account.unconfirmedModel = nextModel;
    const [{ status }] = await Promise.allSettled([change]);
    if (status === 'fulfilled') account.model = nextModel;
    account.unconfirmedModel = null;
  }

  function selectDocumentId(index: number): string | undefined {
    const ids = Object.keys(account.model).sort();
    return ids[index % ids.length];
  }

  async function saveDocument(documentId: string | undefined, changes: FormChanges): Promise<void> {
    const document = session.listDocuments().find(({ id }) => id === documentId);
    const { edit, expectedDocument } = buildEdit(document, changes, (prefix) => `${prefix}-${++nameCount}`);
    // The content of a page is its id.
    for (const { id, uri } of edit.addedPages) device.fileSystem.set(uri, new TextEncoder().encode(id));
    await trackChange(session.outbox.saveEdit(edit), {
      ...account.model,
      [edit.documentId]: expectedDocument,
    });
    for (const { uri } of edit.addedPages) device.fileSystem.delete(uri);
  }

  async function deleteDocument(documentId: string | undefined): Promise<void> {
    if (documentId === undefined) return;
    const remainingEntries = Object.entries(account.model).filter(([id]) => id !== documentId);
    await trackChange(session.deleteDocument(documentId), Object.fromEntries(remainingEntries));
  }

  async function runUserCommand(command: Command): Promise<void> {
    await runUntil(isInteractive);
    // Saves and deletions are not awaited: later commands run their steps.
    if (command.type === 'create') void saveDocument(undefined, command.changes);
    if (command.type === 'edit') void saveDocument(selectDocumentId(command.documentIndex), command.changes);
    if (command.type === 'delete') void deleteDocument(selectDocumentId(command.documentIndex));
    if (command.type === 'revoke-token') await session.revokeToken();
    if (command.type === 'switch-user') {
      phone.endSession();
      [account, otherAccount] = [otherAccount, account];
    }
  }

  async function runCommand(command: Command): Promise<void> {
    if (command.type === 'run') {
      for (const { index, fault } of command.steps) await runStep(index, fault);
    } else if (command.type === 'fire-timers') {
      jest.runOnlyPendingTimers();
    } else if (command.type === 'kill') {
      phone.killProcess();
      session = null;
    } else {
      await runUserCommand(command);
    }
    await flushPromises();
    await restoreSession();
  }

  function isSynced(): boolean {
    return isInteractive() && !steps.hasSteps() && session.outbox.entryStore.getState().entries.length === 0;
  }

  async function assertServerMatches({ email, model }: Account): Promise<void> {
    const api = await createDirectApi(device, email);
    const { items } = await api.listDocuments();
    expect(toDocumentModel(items)).toEqual(model);
    for (const { id, url } of items.flatMap(({ pages }) => pages)) {
      expect(new TextDecoder().decode((await api.downloadFile(url)).bytes)).toBe(id);
    }
  }

  await restoreSession();
  for (const command of commands) await runCommand(command);
  await runUntil(isSynced);
  await runCommand({ type: 'switch-user' });
  await runUntil(isSynced);
  await assertServerMatches(account);
  await assertServerMatches(otherAccount);
  expect([...device.fileSystem.keys()].filter((uri) => uri.startsWith('file:///documents/'))).toEqual([]);
}
