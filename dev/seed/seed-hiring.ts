import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import type { Company } from '@berthbook/domain/schemas/company';
import { hashNewPassword } from '@berthbook/server/core/auth/passwords';
import { insertUser } from '@berthbook/server/core/auth/users';
import type { Services } from '@berthbook/server/core/services';
import { staff } from '@berthbook/server/db/schema/staff';
import { setCompanyStatus } from '@berthbook/server/features/companies/approval';
import { createCompanyOperations } from '@berthbook/server/features/companies/operations';
import { createCompanyJobOperations } from '@berthbook/server/features/jobs/company-operations';
import { buildJobs, MAIN_COMPANY, OTHER_COMPANIES, type SeedCompany } from './companies';
import { SEED_CLIENT_ADDRESS, seedCrew } from './seed-crew';
import { seedMessages } from './seed-messages';
import { RECRUITER_LOGIN, TEST_PASSWORD } from './test-logins';

function listSeededCompanies({ database }: Services): Promise<Company[]> {
  const names = [MAIN_COMPANY, ...OTHER_COMPANIES].map(({ companyName }) => companyName);
  return database.query.accounts.findMany({
    where: ({ name }, { inArray }) => inArray(name, names),
    orderBy: ({ name }) => name,
  });
}

async function seedCompany(services: Services, seed: SeedCompany, today: IsoDate): Promise<Company> {
  const registration = {
    ...seed.admin,
    companyName: seed.companyName,
    password: TEST_PASSWORD,
    termsAccepted: true,
  };
  const admin = await createCompanyOperations(services).registerCompany(registration, SEED_CLIENT_ADDRESS);
  const session = await services.sessionStore.findStaff(admin.id);
  const company = session && (await setCompanyStatus(services, session.account.id, 'approved'));
  if (!company) throw new Error(`${seed.companyName} was not found after its registration`);

  const { createJob, setJobStatus } = createCompanyJobOperations(services);
  for (const { fields, isClosed } of buildJobs(seed, today)) {
    const { id } = await createJob(company, fields);
    if (isClosed) await setJobStatus(company, id, 'closed');
  }
  return company;
}

async function seedRecruiter({ database }: Services, accountId: string): Promise<void> {
  const { email, password } = RECRUITER_LOGIN;
  const passwordHash = await hashNewPassword(password);
  await database.transaction(async (transaction) => {
    const { id: userId } = await insertUser(transaction, { kind: 'staff', email, passwordHash });
    await transaction.insert(staff).values({ userId, accountId, fullName: 'Remy Sample', role: 'recruiter' });
  });
}

export async function seedHiring(services: Services, today: IsoDate): Promise<Company[]> {
  const existingCompanies = await listSeededCompanies(services);
  if (existingCompanies.length > 0) return existingCompanies;

  for (const seed of OTHER_COMPANIES) await seedCompany(services, seed, today);
  const mainCompany = await seedCompany(services, MAIN_COMPANY, today);
  await seedRecruiter(services, mainCompany.id);
  await seedCrew(services, mainCompany, today);
  await seedMessages(services, today);
  return listSeededCompanies(services);
}
