import { applicationSchema, type Application } from '@berthbook/domain/schemas/application';
import {
  staffSessionSchema,
  type Company,
  type StaffRole,
  type StaffSession,
} from '@berthbook/domain/schemas/company';
import { companyJobSchema, type CompanyJob, type JobCreate } from '@berthbook/domain/schemas/job';
import { membershipSchema, type Membership } from '@berthbook/domain/schemas/membership';
import { setCompanyStatus } from '../src/features/companies/approval';
import { createTestClient, type TestClient } from './test-client';
import { buildRegistration, type TestServer } from './test-server';

export type TestStaff = TestClient & StaffSession & { cookie?: string };

export function buildCompanyRegistration(overrides: object = {}) {
  return buildRegistration({ fullName: 'Test Admin', companyName: 'Example Shipping', ...overrides });
}

export function buildJob(overrides: object = {}): JobCreate {
  return { title: 'Chief Officer for a VLCC', rank: 'C/O', vesselType: 'VLCC', ...overrides };
}

export async function postJob(staff: TestClient, overrides?: object): Promise<CompanyJob> {
  return companyJobSchema.parse((await staff.post('/api/company/jobs', buildJob(overrides))).body);
}

export async function applyToJob(seafarer: TestClient, job: CompanyJob): Promise<Application> {
  return applicationSchema.parse((await seafarer.post(`/api/jobs/${job.id}/apply`)).body);
}

export async function requestMembership(seafarer: TestClient, { account }: TestStaff): Promise<Membership> {
  return membershipSchema.parse(
    (await seafarer.post('/api/memberships', { joinCode: account.joinCode })).body,
  );
}

export async function joinCompany(seafarer: TestClient, staff: TestStaff): Promise<string> {
  const { id } = await requestMembership(seafarer, staff);
  await staff.post(`/api/company/memberships/${id}/activate`);
  return id;
}

export function createHiringHelpers({
  url,
  anonymous,
  services,
  smtpListener,
  registerSeafarer,
}: TestServer) {
  async function startSession(action: string, request: object): Promise<TestStaff> {
    const { body, headers } = await anonymous.post(`/api/company/auth/${action}`, request);
    const cookie = headers['set-cookie']?.split(';')[0];
    return { ...staffSessionSchema.parse(body), ...createTestClient(url, undefined, cookie), cookie };
  }

  function registerPendingCompany(overrides?: object): Promise<TestStaff> {
    return startSession('register', buildCompanyRegistration(overrides));
  }

  async function setStatus({ account }: TestStaff, status: Company['status']): Promise<void> {
    await setCompanyStatus(services, account.id, status);
  }

  async function registerCompany(overrides?: object): Promise<TestStaff> {
    const admin = await registerPendingCompany(overrides);
    await setStatus(admin, 'approved');
    return admin;
  }

  /** Returns the request body that accepts the invitation. */
  async function inviteStaff(admin: TestStaff, role: StaffRole = 'recruiter') {
    const registration = buildRegistration({ fullName: 'Test Colleague' });
    await admin.post('/api/company/staff-invitations', { email: registration.email, role });
    const { text } = await smtpListener.waitForMail(registration.email);
    return { ...registration, token: /\/company\/accept-invitation\?token=(\S+)/.exec(text)?.[1] };
  }

  async function addStaff(admin: TestStaff, role?: StaffRole): Promise<TestStaff> {
    return startSession('invitation/accept', await inviteStaff(admin, role));
  }

  async function addMember(staff: TestStaff) {
    const seafarer = await registerSeafarer();
    return { ...seafarer, membershipId: await joinCompany(seafarer, staff) };
  }

  return { registerPendingCompany, registerCompany, setStatus, inviteStaff, addStaff, addMember };
}
