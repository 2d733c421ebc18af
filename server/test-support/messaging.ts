import { createListSchema } from '@berthbook/domain/schemas/http';
import {
  attachmentSchema,
  messageSchema,
  type Attachment,
  type Message,
} from '@berthbook/domain/schemas/message';
import { SOCKET_PATH } from '@berthbook/domain/schemas/realtime';
import { threadSchema, type Thread } from '@berthbook/domain/schemas/thread';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { createPdf } from './fixtures';
import type { TestStaff } from './hiring';
import type { TestClient, TestResponse } from './test-client';

type Recipient = { user: { id: string } };

export function buildDraft(overrides: object = {}) {
  return { category: 'travel', body: 'Your flight leaves at 09:40.', ...overrides };
}

export function postMessage(
  staff: TestClient,
  { user }: Recipient,
  overrides?: object,
): Promise<TestResponse> {
  return staff.post(`/api/company/seafarers/${user.id}/messages`, buildDraft(overrides));
}

export async function sendMessage(
  staff: TestClient,
  recipient: Recipient,
  overrides?: object,
): Promise<Message> {
  return messageSchema.parse((await postMessage(staff, recipient, overrides)).body);
}

export async function uploadAttachment(
  staff: TestClient,
  fileName = 'Ticket.pdf',
  bytes: Uint8Array = createPdf(),
): Promise<Attachment> {
  return attachmentSchema.parse((await staff.postFile('/api/company/attachments', bytes, { fileName })).body);
}

/** Without `staff`, returns the default account's thread. */
export async function getThread(seafarer: TestClient, staff?: TestStaff): Promise<Thread> {
  const { items } = createListSchema(threadSchema).parse((await seafarer.get('/api/threads')).body);
  const thread = items.find(({ accountId, isDefault }) =>
    staff ? accountId === staff.account.id : isDefault,
  );
  if (!thread) throw new Error(`No thread with account ${staff?.account.id ?? 'default'}`);
  return thread;
}

/** The first page of `getThread`'s thread, newest first. */
export async function listMessages(seafarer: TestClient, staff?: TestStaff): Promise<Message[]> {
  const { id } = await getThread(seafarer, staff);
  return createListSchema(messageSchema).parse((await seafarer.get(`/api/threads/${id}/messages`)).body)
    .items;
}

/** Rejects when the handshake is refused. `events` collects `[name, payload]` until the test ends. */
export async function connectSocket(
  serverUrl: string,
  { token, cookie, origin }: { token?: unknown; cookie?: string; origin?: string },
  transport = 'websocket',
): Promise<{ socket: Socket; events: unknown[][] }> {
  const socket = io(serverUrl, {
    path: SOCKET_PATH,
    auth: { token },
    extraHeaders: { ...(cookie && { cookie }), ...(origin && { origin }) },
    transports: [transport],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  const events: unknown[][] = [];
  socket.onAny((...event: unknown[]) => events.push(event));
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return { socket, events };
}
