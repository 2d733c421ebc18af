import { connectRealtime } from '@berthbook/client/socket-client';
import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { LIMITS } from '@berthbook/domain/limits';
import { expect } from '../support/fixtures';
import { createImageFile } from '../support/image-files';
import { activateRequest, openPortalArea, registerCompany, test as portalTest } from '../support/portal';
import { getMessage, getThreadRow, openThread, submitMessage } from '../support/portal-messages';
import { createSeafarer } from '../support/portal-seafarers';
import { getControl, getField, getText, pressDialogButton } from '../support/seafarer-app';

const MEMBER_NAME = 'Mia Sample';

const test = portalTest.extend({
  company: async ({ portalPage, server }, use) => use(await registerCompany(portalPage, server)),
  member: [
    async ({ portalPage, server, company }, use) => {
      const member = await createSeafarer(server, MEMBER_NAME, company.joinCode);
      await activateRequest(portalPage, MEMBER_NAME);
      await openThread(portalPage, MEMBER_NAME);
      await use(member);
    },
    { auto: true },
  ],
  thread: async ({ member }, use) =>
    use((await member.listThreads()).items.find(({ isDefault }) => !isDefault)),
  sendReply: async ({ member, thread }, use) => {
    const controller = new AbortController();
    let isConnected = false;
    const ignoreEvent = () => {};
    const client = connectRealtime(
      { ...member.connection, signal: controller.signal },
      {
        connect: () => (isConnected = true),
        'message:new': ignoreEvent,
        'thread:read': ignoreEvent,
        'thread:updated': ignoreEvent,
      },
    );
    await expect.poll(() => isConnected).toBe(true);
    await use((body) => client.sendMessage({ threadId: thread.id, category: 'general', body }));
    controller.abort();
  },
});

function getInboxLink(page) {
  return page.getByRole('navigation').getByRole('link', { name: 'Inbox' });
}

function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, visibilityState);
}

test('a reply appears live and as typed', async ({ portalPage, sendReply }) => {
  const body = 'مرحبا ⚓️\n<img src=x onerror=alert(1)>';
  await sendReply(body);
  await expect(getMessage(portalPage, 'onerror').locator('[dir=auto]')).toHaveJSProperty('innerText', body);
});

test('an open thread is marked read only while the page is visible', async ({ portalPage, sendReply }) => {
  await setVisibilityState(portalPage, 'hidden');
  await sendReply('Landed');
  await expect(getMessage(portalPage, 'Landed')).toBeVisible();
  await expect(getInboxLink(portalPage)).toHaveText('Inbox1');

  const readRequest = portalPage.waitForRequest('**/read');
  await setVisibilityState(portalPage, 'visible');
  await readRequest;
  await expect(getInboxLink(portalPage)).toHaveText('Inbox');
});

test('the unread filter lists a thread once it has a reply', async ({ portalPage, sendReply }) => {
  await getControl(portalPage, 'Unread').click();
  await expect(getText(portalPage, 'Nothing unread')).toBeVisible();
  await sendReply('Landed');
  await expect(getThreadRow(portalPage, MEMBER_NAME)).toContainText('1 unread');
});

test('a retry after a lost response makes no duplicate', async ({ portalPage }) => {
  await portalPage.route(
    '**/seafarers/*/messages',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await submitMessage(portalPage, { body: 'Your ticket', attachment: await createImageFile('certificate') });
  await expect(portalPage.getByRole('alert')).toHaveText(ERROR_MESSAGES.offline);
  await getControl(portalPage, 'Send').click();
  await expect(getField(portalPage, 'Message')).toHaveValue('');

  await portalPage.reload();
  await expect(getMessage(portalPage, 'Your ticket')).toContainText('certificate');
});

test('the same text can be sent twice', async ({ portalPage }) => {
  await submitMessage(portalPage, { body: 'Please call' });
  await expect(getField(portalPage, 'Message')).toHaveValue('');
  await submitMessage(portalPage, { body: 'Please call' });
  await expect(getMessage(portalPage, 'Please call')).toHaveCount(2);
});

test('a refused attachment keeps the text', async ({ portalPage }) => {
  const attachment = { name: 'ticket.pdf', mimeType: 'application/pdf', buffer: Buffer.from('plain text') };
  await submitMessage(portalPage, { body: 'Your ticket', attachment });
  await expect(portalPage.getByRole('alert')).toHaveText(ERROR_MESSAGES.file_type_unsupported);
  await expect(getField(portalPage, 'Message')).toHaveValue('Your ticket');
});

test('a draft is kept but cannot be sent after the member leaves', async ({ portalPage, member }) => {
  await getField(portalPage, 'Message').fill('Unfinished');
  const { items } = await member.listMemberships();
  await member.leaveMembership(items.find(({ isDefault }) => !isDefault).id);
  await expect(getText(portalPage, 'This conversation is read-only.')).toBeVisible();
  await expect(getControl(portalPage, 'Send')).toBeDisabled();
  await expect(getField(portalPage, 'Message')).toHaveValue('Unfinished');
});

test('closing the dialog asks before discarding a draft', async ({ portalPage }) => {
  await getControl(portalPage, 'View record').click();
  await getControl(portalPage, 'Write message').click();
  await portalPage.keyboard.type('Unfinished');
  await portalPage.keyboard.press('Escape');
  await pressDialogButton(portalPage, 'Keep editing');
  await expect(getField(portalPage, 'Message')).toHaveValue('Unfinished');
});

test('earlier messages load in order above the scroll position', async ({ portalPage, server, thread }) => {
  const bodies = Array.from({ length: LIMITS.listPageSize + 20 }, (_, index) => `Update ${index}.`);
  for (const body of bodies) {
    await portalPage.request.post(`/api/company/seafarers/${thread.userId}/messages`, {
      data: { category: 'general', body },
      headers: { origin: server.url },
      failOnStatusCode: true,
    });
  }
  await portalPage.reload();
  await getControl(portalPage, 'Show earlier messages').click();
  await expect(getMessage(portalPage, 'Update').locator('[dir=auto]')).toHaveText(bodies);
  await expect(getMessage(portalPage, bodies.at(-LIMITS.listPageSize))).toBeInViewport();
});

test('a notice to many lists each member until they acknowledge', async ({
  portalPage,
  server,
  company,
  member,
  thread,
}) => {
  await createSeafarer(server, 'Zoe Sample', company.joinCode);
  await activateRequest(portalPage, 'Zoe Sample');
  await openPortalArea(portalPage, 'Members');
  await portalPage.getByRole('checkbox', { name: 'Select all' }).check();
  await getControl(portalPage, 'Write notice').click();
  await submitMessage(portalPage, { body: 'Bus at 06:00', category: 'travel' });
  await expect(getText(portalPage, 'Sent to 2 members')).toBeVisible();
  await portalPage.goto('/company/inbox?filter=unacknowledged');
  await expect(getThreadRow(portalPage, 'Bus at 06:00')).toHaveCount(2);

  const { items } = await member.listRecentMessages(thread.id);
  await member.acknowledgeMessage(items[0].id);
  await expect(getThreadRow(portalPage, 'Bus at 06:00').getByRole('link')).toHaveText(['Zoe Sample']);
});
