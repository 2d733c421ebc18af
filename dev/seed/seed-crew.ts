import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import type { Company } from '@berthbook/domain/schemas/company';
import { toSearchKey } from '@berthbook/domain/text';
import { canReadRecord } from '@berthbook/server/core/access';
import type { Services } from '@berthbook/server/core/services';
import { memberships } from '@berthbook/server/db/schema/accounts';
import { createCompanyApplicationOperations } from '@berthbook/server/features/applications/company-operations';
import { createApplicationOperations } from '@berthbook/server/features/applications/operations';
import { createAssignmentOperations } from '@berthbook/server/features/assignments/operations';
import { createAuthOperations } from '@berthbook/server/features/auth/operations';
import { createDocumentOperations } from '@berthbook/server/features/documents/operations';
import { createCompanyJobOperations } from '@berthbook/server/features/jobs/company-operations';
import { createCompanyMembershipOperations } from '@berthbook/server/features/memberships/company-operations';
import { createMembershipOperations } from '@berthbook/server/features/memberships/operations';
import { createProfileOperations } from '@berthbook/server/features/profile/operations';
import { buildChiefEngineer } from './chief-engineer';
import { buildCrewRecord, CREW_ROWS, type CrewRow } from './crew';
import { generateMembers } from './generated/generate-members';
import { insertMembers } from './generated/insert-members';
import { createRandom } from './generated/random';
import { SEAFARER_LOGIN, TEST_PASSWORD } from './test-logins';

export const SEED_CLIENT_ADDRESS = '127.0.0.1';

const MEMBER_COUNT = 2000;
const RANDOM_SEED = 1;

/** Fills the company up to `MEMBER_COUNT`. */
async function seedGeneratedMembers({ database }: Services, company: Company, today: IsoDate): Promise<void> {
  const existingCount = await database.$count(memberships, canReadRecord(company.id));
  const members = [buildChiefEngineer(today)];
  const size = {
    memberCount: MEMBER_COUNT - existingCount - members.length,
    documentsPerMember: 14,
    assignmentsPerMember: 6,
  };
  members.push(...generateMembers(createRandom(RANDOM_SEED), size, today));
  await insertMembers(database, company.id, members, today);
}

export async function seedCrew(services: Services, company: Company, today: IsoDate): Promise<void> {
  const { registerSeafarer, logIn } = createAuthOperations(services);
  const { updateProfile } = createProfileOperations(services);
  const { createDocument } = createDocumentOperations(services);
  const { createAssignment } = createAssignmentOperations(services);
  const { requestMembership } = createMembershipOperations(services);
  const { decideMembership } = createCompanyMembershipOperations(services);
  const { applyToJob, acceptOffer, withdrawApplication } = createApplicationOperations(services);
  const { decideApplications } = createCompanyApplicationOperations(services);
  const { items: jobs } = await createCompanyJobOperations(services).listJobs(company, { status: 'open' });

  async function seedRecord(row: CrewRow, index: number): Promise<string> {
    const [fullName] = row;
    const email = `${fullName.split(' ').map(toSearchKey).join('.')}@example.com`;
    const registration = { fullName, email, password: TEST_PASSWORD, termsAccepted: true };
    const { user } = await registerSeafarer(registration, SEED_CLIENT_ADDRESS);
    const { profile, documents, assignments } = buildCrewRecord(row, index, today);
    await updateProfile(user.id, profile);
    for (const fields of documents) await createDocument(user.id, fields);
    for (const fields of assignments) await createAssignment(user.id, fields);
    return user.id;
  }

  async function seedMembership(userId: string, relation: 'member' | 'requester'): Promise<void> {
    const { id } = await requestMembership(userId, company.joinCode, SEED_CLIENT_ADDRESS);
    if (relation === 'member') await decideMembership(company, id, 'activate');
  }

  async function seedSeafarer(row: CrewRow, index: number): Promise<void> {
    const [, rank, , relation, step] = row;
    const userId = await seedRecord(row, index);
    if (relation !== 'applicant') await seedMembership(userId, relation);

    const job = jobs.find((candidate) => candidate.rank === rank);
    if (!step || !job) return;
    const { id } = await applyToJob(userId, job.id);
    if (step === 'withdraw') {
      await withdrawApplication(userId, id);
    } else if (step === 'accept') {
      await decideApplications(company, { ids: [id], step: 'offer' });
      await acceptOffer(userId, id);
    } else if (step !== 'submit') {
      await decideApplications(company, { ids: [id], step });
    }
  }

  await seedMembership((await logIn(SEAFARER_LOGIN, SEED_CLIENT_ADDRESS)).user.id, 'member');
  await Promise.all(CREW_ROWS.map(seedSeafarer));
  await seedGeneratedMembers(services, company, today);
}
