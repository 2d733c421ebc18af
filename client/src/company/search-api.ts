import type {
  Candidate,
  CrewMember,
  CrewQuery,
  DueOffQuery,
  ExpiringDocument,
  ExpiringQuery,
} from '@berthbook/domain/schemas/crew';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { DownloadedFile, HttpClient } from '../http-client';

export interface SearchApi {
  /** Active members of the job's rank: the ready ones first, then by fewest gaps. */
  listCandidates: (jobId: string, cursor?: string) => Promise<ListPage<Candidate>>;
  exportSeafarers: (query: CrewQuery) => Promise<DownloadedFile>;
  /** Earliest expiry first, expired ones included. */
  listExpiringDocuments: (query: ExpiringQuery) => Promise<ListPage<ExpiringDocument>>;
  /** Members on board, earliest sign-off first. */
  listDueOff: (query: DueOffQuery) => Promise<ListPage<CrewMember>>;
  /** The vessels that members are on board of. */
  listVessels: () => Promise<ListPage<string>>;
}

export function createSearchApi({ requestJson, requestFile }: HttpClient): SearchApi {
  return {
    listCandidates: (jobId, cursor) =>
      requestJson('GET', `/company/jobs/${encodeURIComponent(jobId)}/candidates`, { query: { cursor } }),
    exportSeafarers: (query) => requestFile('GET', '/api/company/crew-export', { query }),
    listExpiringDocuments: (query) => requestJson('GET', '/company/boards/expiring', { query }),
    listDueOff: (query) => requestJson('GET', '/company/boards/due-off', { query }),
    listVessels: () => requestJson('GET', '/company/vessels'),
  };
}
