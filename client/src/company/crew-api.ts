import type { CrewMember, CrewQuery, SeafarerRecord } from '@berthbook/domain/schemas/crew';
import type { BulkResult, ListPage } from '@berthbook/domain/schemas/http';
import type {
  CompanyMembership,
  MembershipDecision,
  MembershipQuery,
} from '@berthbook/domain/schemas/membership';
import type { DownloadedFile, HttpClient } from '../http-client';

export interface CrewApi {
  listMemberships: (query: MembershipQuery) => Promise<ListPage<CompanyMembership>>;
  decideMembership: (id: string, step: MembershipDecision['step']) => Promise<CompanyMembership>;
  decideMemberships: (decision: MembershipDecision) => Promise<BulkResult>;
  listSeafarers: (query: CrewQuery) => Promise<ListPage<CrewMember>>;
  getSeafarer: (userId: string) => Promise<SeafarerRecord>;
  downloadSeafarerCv: (userId: string) => Promise<DownloadedFile>;
}

export function createCrewApi({ requestJson, requestFile }: HttpClient): CrewApi {
  return {
    listMemberships: (query) => requestJson('GET', '/company/memberships', { query }),
    decideMembership: (id, step) => requestJson('POST', `/company/memberships/${id}/${step}`),
    decideMemberships: (body) => requestJson('POST', '/company/memberships/decisions', { body }),
    listSeafarers: (query) => requestJson('GET', '/company/seafarers', { query }),
    getSeafarer: (userId) => requestJson('GET', `/company/seafarers/${encodeURIComponent(userId)}`),
    downloadSeafarerCv: (userId) =>
      requestFile('GET', `/api/company/seafarers/${encodeURIComponent(userId)}/cv`),
  };
}
