import type { MessageDraft } from '@berthbook/domain/schemas/message';
import { ADMIN_LOGIN, RECRUITER_LOGIN, SEAFARER_LOGIN, type TestLogin } from './test-logins';

/** A staff member's message and the seafarer's response. Without `reply`, the message stays unread. */
interface Exchange extends MessageDraft {
  sender: TestLogin;
  hasTicket?: boolean;
  isAcknowledged?: boolean;
  reply?: string;
  isReplyRead?: boolean;
}

export interface Conversation {
  email: string;
  exchanges: Exchange[];
}

export const CONVERSATIONS: Conversation[] = [
  {
    email: 'vikram.sample@example.com',
    exchanges: [
      {
        sender: ADMIN_LOGIN,
        category: 'general',
        body: 'Good day, Captain. Could you send the appraisals for the off-signers before Durban?',
        reply: 'Good day. All four are signed and will go out with tomorrow’s noon report.',
        isReplyRead: true,
      },
    ],
  },
  {
    email: 'rogelio.muestra@example.com',
    exchanges: [
      {
        sender: RECRUITER_LOGIN,
        category: 'assignment',
        body: 'You are assigned as Bosun on Example Dawn, joining at Durban for 9 months. Please acknowledge so that we can book your flights.',
      },
    ],
  },
  {
    email: 'luka.uzorak@example.com',
    exchanges: [
      {
        sender: RECRUITER_LOGIN,
        category: 'general',
        body: 'Luka, your medical has to cover the whole of your next contract. When can you renew it?',
        reply: 'I have an appointment in Split next week. Does the company pay the clinic directly?',
      },
    ],
  },
  {
    email: 'olena.zrazok@example.com',
    exchanges: [
      {
        sender: ADMIN_LOGIN,
        category: 'general',
        body: 'Olena, the superintendent would like a short call about the Chief Officer’s berth. Is Thursday at 10:00 UTC possible?',
        reply: 'Thursday is fine. I will have my last two appraisals ready.',
      },
    ],
  },
  {
    email: SEAFARER_LOGIN.email,
    exchanges: [
      {
        sender: RECRUITER_LOGIN,
        category: 'general',
        body: 'Hello Marina. We are planning the next crew change on Example Horizon. Would you be ready to join in Singapore after your leave?',
        reply: 'Hello Remy. Yes, I would. I will renew what is expiring while I am at home.',
        isReplyRead: true,
      },
      {
        sender: ADMIN_LOGIN,
        category: 'assignment',
        body: 'You are planned for Example Horizon, joining at Singapore for 6 months. The handover will be at the anchorage during bunkering.',
        isAcknowledged: true,
        reply: 'Thank you, confirmed. A morning flight would suit me best.',
        isReplyRead: true,
      },
      {
        sender: RECRUITER_LOGIN,
        category: 'travel',
        body: 'Your ticket is attached: flight XX 917, Manila 09:40 to Singapore 13:25, with 40 kg of baggage. Our agent will meet you at arrivals. Keep your passport and seaman’s book in your hand luggage.',
        hasTicket: true,
      },
    ],
  },
];
