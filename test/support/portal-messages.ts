import type { MessageDraft } from '@berthbook/domain/schemas/message';
import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

interface MessageInput {
  body: string;
  category?: MessageDraft['category'];
  attachment?: Parameters<Locator['setInputFiles']>[0];
}

export function getThreadRow(page: Page, text: string): Locator {
  return page.getByRole('list', { name: 'Inbox' }).getByRole('listitem').filter({ hasText: text });
}

/** A message of the open thread. */
export function getMessage(page: Page, text: string): Locator {
  return page.getByRole('log').getByRole('article').filter({ hasText: text });
}

export async function openThread(page: Page, fullName: string): Promise<void> {
  await page.goto('/company/inbox');
  await page.getByRole('link', { name: fullName, exact: true }).click();
  await expect(page.getByRole('log')).toBeVisible();
}

/** Fills in and submits the composer that is on screen, without waiting for the result. */
export async function submitMessage(page: Page, { body, category, attachment }: MessageInput): Promise<void> {
  const composer = page.getByRole('form', { name: 'New message' });
  await composer.getByRole('textbox').fill(body);
  if (category) await composer.getByRole('button', { name: category }).click();
  if (attachment) await composer.locator('input[type=file]').setInputFiles(attachment);
  await composer.getByRole('button', { name: /^Send/ }).click();
}

/** Writes from the member's record, and ends there. */
export async function sendMessageToMember(
  page: Page,
  fullName: string,
  message: MessageInput,
): Promise<void> {
  await page.goto(`/company/members?search=${encodeURIComponent(fullName)}`);
  await page.getByRole('link', { name: fullName, exact: true }).click();
  await page.getByRole('button', { name: 'Write message' }).click();
  await submitMessage(page, message);
  await expect(page.getByRole('dialog')).toBeHidden();
}
