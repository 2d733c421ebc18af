import { writeFile } from 'node:fs/promises';
import { shiftByDays, type IsoDate } from '@berthbook/domain/dates/iso-date';
import type { User } from '@berthbook/domain/schemas/auth';
import type { StaffSession } from '@berthbook/domain/schemas/company';
import { withTemporaryFile } from '@berthbook/server/core/files/temporary-files';
import type { Services } from '@berthbook/server/core/services';
import { createAuthOperations } from '@berthbook/server/features/auth/operations';
import { createInboxOperations } from '@berthbook/server/features/messages/company-operations';
import { createMessageOperations } from '@berthbook/server/features/messages/operations';
import { createSendOperations } from '@berthbook/server/features/messages/send-operations';
import { createThreadOperations } from '@berthbook/server/features/messages/thread-operations';
import { createStaffOperations } from '@berthbook/server/features/staff/operations';
import { CONVERSATIONS, type Conversation } from './conversations';
import { SEAFARER_NAME } from './seafarer-career';
import { SEED_CLIENT_ADDRESS } from './seed-crew';
import { renderTicket } from './specimen-images';
import { TEST_PASSWORD, type TestLogin } from './test-logins';

/** The day before the joining date of the seeded Second Officer's job. */
const DAYS_TO_FLIGHT = 109;

export async function seedMessages(services: Services, today: IsoDate): Promise<void> {
  const { logIn: logInSeafarer } = createAuthOperations(services);
  const { logIn: logInStaff } = createStaffOperations(services);
  const { sendToMember, sendToThread } = createSendOperations(services);
  const { markMessagesRead } = createThreadOperations(services);
  const { acknowledgeMessage } = createMessageOperations(services);
  const { storeAttachment } = createInboxOperations(services);

  async function getStaff(login: TestLogin): Promise<StaffSession> {
    const { user } = await logInStaff(login, SEED_CLIENT_ADDRESS);
    const staff = await services.sessionStore.findStaff(user.id);
    if (!staff) throw new Error(`${login.email} is not a staff member`);
    return staff;
  }

  function uploadTicket({ account }: StaffSession): Promise<string> {
    return withTemporaryFile(async (filePath) => {
      const ticket = await renderTicket(SEAFARER_NAME, shiftByDays(today, DAYS_TO_FLIGHT));
      await writeFile(filePath, Buffer.from(await ticket.arrayBuffer()));
      return (await storeAttachment(account, filePath, 'E-ticket MNL-SIN.jpg')).id;
    });
  }

  async function seedExchange(seafarer: User, exchange: Conversation['exchanges'][number]): Promise<void> {
    const { sender, category, body, hasTicket, isAcknowledged, reply, isReplyRead } = exchange;
    const staff = await getStaff(sender);
    const attachmentId = hasTicket ? await uploadTicket(staff) : undefined;
    const { id, threadId } = await sendToMember(staff, seafarer.id, { category, body, attachmentId });
    if (isAcknowledged) await acknowledgeMessage(seafarer, id);
    if (!reply) return;

    await markMessagesRead({ seafarer }, threadId);
    await sendToThread({ seafarer }, { threadId, category: 'general', body: reply });
    if (isReplyRead) await markMessagesRead({ staff }, threadId);
  }

  for (const { email, exchanges } of CONVERSATIONS) {
    const { user } = await logInSeafarer({ email, password: TEST_PASSWORD }, SEED_CLIENT_ADDRESS);
    for (const exchange of exchanges) await seedExchange(user, exchange);
  }
}
