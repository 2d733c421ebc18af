import { randomUUID } from 'node:crypto';
import { hasErrorCode } from '@berthbook/client/api-error';
import { createSeafarerApi, type SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import { toIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import type { Company } from '@berthbook/domain/schemas/company';
import type { DocumentFields } from '@berthbook/domain/schemas/document';
import { updateUser } from '@berthbook/server/core/auth/users';
import type { Services } from '@berthbook/server/core/services';
import type { RunningServer } from '@berthbook/server/server';
import { buildAssignments, buildDocuments, buildProfile, SEAFARER_NAME } from './seafarer-career';
import { seedHiring } from './seed-hiring';
import { renderPortrait, renderSpecimenScan } from './specimen-images';
import { SEAFARER_LOGIN, VISITOR_LOGIN, type TestLogin } from './test-logins';

/** Returns undefined when the user already exists. */
async function registerNewUser(
  serverUrl: string,
  fullName: string,
  { email, password }: TestLogin,
): Promise<SeafarerApi | undefined> {
  try {
    const { token } = await createSeafarerApi({ serverUrl }).registerUser({
      fullName,
      email,
      password,
      termsAccepted: true,
    });
    return createSeafarerApi({ serverUrl, token });
  } catch (error) {
    if (hasErrorCode(error, 'email_taken')) return undefined;
    throw error;
  }
}

async function seedDocument(api: SeafarerApi, fields: DocumentFields): Promise<void> {
  const { id: documentId } = await api.createDocument(fields);
  await api.uploadPage({
    documentId,
    pageId: randomUUID(),
    file: await renderSpecimenScan(fields, SEAFARER_NAME),
  });
}

async function seedCareer(api: SeafarerApi, today: IsoDate): Promise<void> {
  await Promise.all([
    api.updateProfile(buildProfile(today)),
    renderPortrait().then((portrait) => api.uploadPhoto(portrait)),
    ...buildAssignments(today).map((fields) => api.createAssignment(fields)),
    ...buildDocuments(today).map((fields) => seedDocument(api, fields)),
  ]);
}

/** The visitor stays unconfirmed, as after a real registration. */
async function confirmSeededAddresses({ database }: Services): Promise<void> {
  const seededUsers = await database.query.users.findMany({
    where: ({ email, emailConfirmedAt }, { and, isNull, ne }) =>
      and(isNull(emailConfirmedAt), ne(email, VISITOR_LOGIN.email)),
  });
  for (const { id, createdAt } of seededUsers)
    await updateUser(database, id, { emailConfirmedAt: createdAt });
}

/** Returns the seeded companies. Skips what already exists, so edits made during development survive a restart. */
export async function seedDatabase({ url, services }: RunningServer): Promise<Company[]> {
  const today = toIsoDate(new Date());
  await registerNewUser(url, 'Noel Newcomer', VISITOR_LOGIN);
  const seafarerApi = await registerNewUser(url, SEAFARER_NAME, SEAFARER_LOGIN);
  if (seafarerApi) await seedCareer(seafarerApi, today);
  const companies = await seedHiring(services, today);
  if (seafarerApi) await confirmSeededAddresses(services);
  return companies;
}
