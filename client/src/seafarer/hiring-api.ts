import type { Application } from '@berthbook/domain/schemas/application';
import type { InvitationPreview } from '@berthbook/domain/schemas/company';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { Job, JobQuery } from '@berthbook/domain/schemas/job';
import type { AccountPreview, JoinRequest, Membership } from '@berthbook/domain/schemas/membership';
import type { HttpClient, VersionedList } from '../http-client';

export interface HiringApi {
  listMemberships: (previousList?: VersionedList<Membership>) => Promise<VersionedList<Membership>>;
  /** Refuses what `requestMembership` would refuse, and changes nothing. */
  previewAccount: (request: JoinRequest) => Promise<AccountPreview>;
  requestMembership: (request: JoinRequest) => Promise<Membership>;
  previewInvitation: (token: string) => Promise<InvitationPreview>;
  acceptInvitation: (token: string) => Promise<Membership>;
  leaveMembership: (id: string) => Promise<Membership>;

  /** The first page of `searchJobs` without a filter. */
  listJobs: (previousList?: VersionedList<Job>) => Promise<VersionedList<Job>>;
  /** Open jobs, newest first. */
  searchJobs: (query: JobQuery) => Promise<ListPage<Job>>;
  /** Also finds a closed job, and any job that the user applied for. */
  getJob: (id: string) => Promise<Job>;

  /** All of the user's applications, newest first. */
  listApplications: (previousList?: VersionedList<Application>) => Promise<VersionedList<Application>>;
  applyToJob: (jobId: string) => Promise<Application>;
  acceptOffer: (applicationId: string) => Promise<Application>;
  withdrawApplication: (id: string) => Promise<Application>;
}

export function createHiringApi({ requestJson, requestList }: HttpClient): HiringApi {
  return {
    listMemberships: (previousList) => requestList('/memberships', previousList),
    previewAccount: (body) => requestJson('POST', '/memberships/preview', { body }),
    requestMembership: (body) => requestJson('POST', '/memberships', { body }),
    previewInvitation: (token) => requestJson('POST', '/crew-invitations/preview', { body: { token } }),
    acceptInvitation: (token) => requestJson('POST', '/crew-invitations/accept', { body: { token } }),
    leaveMembership: (id) => requestJson('POST', `/memberships/${id}/leave`),

    listJobs: (previousList) => requestList('/jobs', previousList),
    searchJobs: (query) => requestJson('GET', '/jobs', { query }),
    getJob: (id) => requestJson('GET', `/jobs/${encodeURIComponent(id)}`),

    listApplications: (previousList) => requestList('/applications', previousList),
    applyToJob: (jobId) => requestJson('POST', `/jobs/${jobId}/apply`),
    acceptOffer: (applicationId) => requestJson('POST', `/applications/${applicationId}/accept`),
    withdrawApplication: (id) => requestJson('POST', `/applications/${id}/withdraw`),
  };
}
