import { randomUUID } from 'node:crypto';
import type { Company } from '@berthbook/domain/schemas/company';
import type { Locator, Page } from '@playwright/test';
import { expect, test as baseTest } from './fixtures';
import type { ProductionServer } from './production-server';
import { expectScreen, fillFields, getControl, getText, PASSWORD } from './seafarer-app';

interface PortalFixtures {
  /** A desktop page in a browser context of its own, so that it shares no cookies with `page`. */
  portalPage: Page;
}

export const test = baseTest.extend<PortalFixtures>({
  portalPage: async ({ browser, pageErrors }, use) => {
    const context = await browser.newContext({ viewport: { width: 1440, height: 900 } });
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await use(await context.newPage());
    await context.close();
  },
});

export function getRow(page: Page, text: string): Locator {
  return page.getByRole('row').filter({ hasText: text });
}

export async function openPortalArea(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation').getByRole('link', { name }).click();
  await expectScreen(page, name);
}

/** Registers through the form and ends on Overview. */
export async function registerCompany(
  page: Page,
  server: ProductionServer,
  { companyName = 'Sample Crewing', isApproved = true } = {},
): Promise<{ companyId: string; email: string; joinCode: string }> {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/company/register');
  await fillFields(page, {
    'Company name': companyName,
    'Your full name': 'Sample Admin',
    'E-mail': email,
    Password: PASSWORD,
  });
  await page.getByRole('checkbox', { name: /I accept/ }).check();
  await getControl(page, 'Register company').click();
  await expectScreen(page, 'Overview');

  const { id, joinCode } = (await (await page.request.get('/api/company')).json()) as Company;
  if (isApproved) {
    await server.approveCompany(id);
    await page.reload();
    await expectScreen(page, 'Overview');
  }
  return { companyId: id, email, joinCode };
}

/** Ends on Jobs with the new job's panel open. Returns the job's id. */
export async function postJob(
  page: Page,
  { title = 'Sample berth', rank = 'Second Officer', vesselType = 'Bulk Carrier', isCommunity = false } = {},
): Promise<string> {
  await openPortalArea(page, 'Jobs');
  await getControl(page, 'New job').click();
  await page.getByRole('combobox', { name: 'Rank' }).fill(rank);
  await page.getByRole('combobox', { name: 'Vessel type' }).fill(vesselType);
  await fillFields(page, { Title: title });
  await page.getByRole('checkbox', { name: /community/ }).setChecked(isCommunity);
  await getControl(page, 'Post job').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  return String(new URL(page.url()).searchParams.get('jobId'));
}

export async function activateRequest(page: Page, fullName: string): Promise<void> {
  await page.goto('/company/requests');
  await getRow(page, fullName).getByRole('button', { name: 'Activate' }).click();
  await expect(getText(page, '1 request activated')).toBeVisible();
}

export async function openApplication(page: Page, jobTitle: string, fullName: string): Promise<void> {
  await page.goto('/company/applications');
  await getRow(page, jobTitle).getByRole('link', { name: fullName }).click();
  await expect(page.getByRole('heading', { name: fullName })).toBeVisible();
}

/** The applicant must be an active member. */
export async function shortlistApplicant(page: Page, jobTitle: string, fullName: string): Promise<void> {
  await openApplication(page, jobTitle, fullName);
  await getControl(page, 'Shortlist').click();
  await expect(getText(page, '1 application shortlisted')).toBeVisible();
}
