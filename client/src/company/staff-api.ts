import type { LoginRequest } from '@berthbook/domain/schemas/auth';
import type {
  Company,
  CompanyOverview,
  CompanyRegistration,
  InvitationPreview,
  StaffInvitation,
  StaffInvitationCreate,
  StaffMember,
  StaffRegistration,
  StaffRole,
  StaffSession,
} from '@berthbook/domain/schemas/company';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { HttpClient } from '../http-client';

export interface StaffApi {
  registerCompany: (request: CompanyRegistration) => Promise<StaffSession>;
  logIn: (request: LoginRequest) => Promise<StaffSession>;
  logOut: () => Promise<void>;
  getSession: () => Promise<StaffSession>;
  previewStaffInvitation: (token: string) => Promise<InvitationPreview>;
  acceptStaffInvitation: (request: StaffRegistration) => Promise<StaffSession>;

  getCompany: () => Promise<Company>;
  getOverview: () => Promise<CompanyOverview>;
  replaceJoinCode: () => Promise<Company>;

  listStaff: () => Promise<ListPage<StaffMember>>;
  updateStaffRole: (id: string, role: StaffRole) => Promise<StaffMember>;
  /** An admin removes anyone; a recruiter removes only themselves. */
  removeStaff: (id: string) => Promise<void>;
  listStaffInvitations: () => Promise<ListPage<StaffInvitation>>;
  inviteStaff: (request: StaffInvitationCreate) => Promise<StaffInvitation>;
  revokeStaffInvitation: (id: string) => Promise<void>;
}

export function createStaffApi({ requestJson }: HttpClient): StaffApi {
  return {
    registerCompany: (body) => requestJson('POST', '/company/auth/register', { body }),
    logIn: (body) => requestJson('POST', '/company/auth/login', { body }),
    logOut: () => requestJson('POST', '/company/auth/logout'),
    getSession: () => requestJson('GET', '/company/me'),
    previewStaffInvitation: (token) =>
      requestJson('POST', '/company/auth/invitation/preview', { body: { token } }),
    acceptStaffInvitation: (body) => requestJson('POST', '/company/auth/invitation/accept', { body }),

    getCompany: () => requestJson('GET', '/company'),
    getOverview: () => requestJson('GET', '/company/overview'),
    replaceJoinCode: () => requestJson('POST', '/company/join-code'),

    listStaff: () => requestJson('GET', '/company/staff'),
    updateStaffRole: (id, role) => requestJson('PUT', `/company/staff/${id}`, { body: { role } }),
    removeStaff: (id) => requestJson('DELETE', `/company/staff/${id}`),
    listStaffInvitations: () => requestJson('GET', '/company/staff-invitations'),
    inviteStaff: (body) => requestJson('POST', '/company/staff-invitations', { body }),
    revokeStaffInvitation: (id) => requestJson('DELETE', `/company/staff-invitations/${id}`),
  };
}
