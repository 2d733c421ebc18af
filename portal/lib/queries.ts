import { hasErrorCode } from '@berthbook/client/api-error';
import type { CompanyApi } from '@berthbook/client/company/company-api';
import type { ApplicationQuery, CompanyApplication } from '@berthbook/domain/schemas/application';
import type {
  CompanyOverview,
  StaffInvitation,
  StaffMember,
  StaffSession,
} from '@berthbook/domain/schemas/company';
import type {
  Candidate,
  CrewMember,
  CrewQuery,
  DueOffQuery,
  ExpiringDocument,
  ExpiringQuery,
  SeafarerRecord,
} from '@berthbook/domain/schemas/crew';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { CompanyJob, CompanyJobQuery } from '@berthbook/domain/schemas/job';
import type { CompanyMembership } from '@berthbook/domain/schemas/membership';
import type { Message, UnacknowledgedMessage } from '@berthbook/domain/schemas/message';
import type { CompanyThread, CompanyThreadQuery } from '@berthbook/domain/schemas/thread';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

const INBOX_QUERY_NAMES = ['overview', 'threads', 'thread', 'messages', 'unacknowledgedMessages'];

interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  gcTime?: number;
}

export interface ListDefinition<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<ListPage<Item>>;
}

export interface Queries {
  session: QueryDefinition<StaffSession>;
  overview: QueryDefinition<CompanyOverview>;
  joinRequests: ListDefinition<CompanyMembership>;
  staff: ListDefinition<StaffMember>;
  staffInvitations: ListDefinition<StaffInvitation>;
  unacknowledgedMessages: ListDefinition<UnacknowledgedMessage>;
  vesselNames: ListDefinition<string>;
  listCandidates: (jobId: string) => ListDefinition<Candidate>;
  listExpiringDocuments: (query: ExpiringQuery) => ListDefinition<ExpiringDocument>;
  listDueOff: (query: DueOffQuery) => ListDefinition<CrewMember>;
  listMembers: (query: CrewQuery) => ListDefinition<CrewMember>;
  listJobs: (query: CompanyJobQuery) => ListDefinition<CompanyJob>;
  listApplications: (query: ApplicationQuery) => ListDefinition<CompanyApplication>;
  listThreads: (query: CompanyThreadQuery) => ListDefinition<CompanyThread>;
  listMessages: (threadId: string) => ListDefinition<Message>;
  getThread: (id: string) => QueryDefinition<CompanyThread | null>;
  getSeafarer: (userId: string) => QueryDefinition<SeafarerRecord | null>;
  getJob: (id: string) => QueryDefinition<CompanyJob | null>;
  getApplication: (id: string) => QueryDefinition<CompanyApplication | null>;
}

/** Access can end at any time, so a refusal replaces the data with null, and a closed record is not cached. */
function defineRecordQuery<Data>(
  name: string,
  fetchRecord: (id: string) => Promise<Data>,
): (id: string) => QueryDefinition<Data | null> {
  return (id) => ({
    queryKey: [name, id],
    gcTime: 0,
    queryFn: () =>
      fetchRecord(id).catch((error: unknown) => {
        if (hasErrorCode(error, 'not_found', 'company_not_approved', 'validation_failed')) return null;
        throw error;
      }),
  });
}

export function createQueries(api: CompanyApi): Queries {
  return {
    session: { queryKey: ['session'], queryFn: api.getSession },
    overview: { queryKey: ['overview'], queryFn: api.getOverview },
    joinRequests: {
      queryKey: ['joinRequests'],
      fetchPage: (cursor) => api.listMemberships({ status: 'pending', cursor }),
    },
    staff: { queryKey: ['staff'], fetchPage: api.listStaff },
    staffInvitations: { queryKey: ['staffInvitations'], fetchPage: api.listStaffInvitations },
    unacknowledgedMessages: {
      queryKey: ['unacknowledgedMessages'],
      fetchPage: api.listUnacknowledgedMessages,
    },
    vesselNames: { queryKey: ['vesselNames'], fetchPage: api.listVessels },
    listCandidates: (jobId) => ({
      queryKey: ['candidates', jobId],
      fetchPage: (cursor) => api.listCandidates(jobId, cursor),
    }),
    listExpiringDocuments: (query) => ({
      queryKey: ['expiringDocuments', query],
      fetchPage: (cursor) => api.listExpiringDocuments({ ...query, cursor }),
    }),
    listDueOff: (query) => ({
      queryKey: ['dueOff', query],
      fetchPage: (cursor) => api.listDueOff({ ...query, cursor }),
    }),
    listMembers: (query) => ({
      queryKey: ['members', query],
      fetchPage: (cursor) => api.listSeafarers({ ...query, cursor }),
    }),
    listJobs: (query) => ({
      queryKey: ['jobs', query],
      fetchPage: (cursor) => api.listJobs({ ...query, cursor }),
    }),
    listApplications: (query) => ({
      queryKey: ['applications', query],
      fetchPage: (cursor) => api.listApplications({ ...query, cursor }),
    }),
    listThreads: (query) => ({
      queryKey: ['threads', query],
      fetchPage: (cursor) => api.listThreads({ ...query, cursor }),
    }),
    listMessages: (threadId) => ({
      queryKey: ['messages', threadId],
      fetchPage: (cursor) => api.listMessages(threadId, cursor),
    }),
    getThread: defineRecordQuery('thread', api.getThread),
    getSeafarer: defineRecordQuery('seafarer', api.getSeafarer),
    getJob: defineRecordQuery('job', api.getJob),
    getApplication: defineRecordQuery('application', api.getApplication),
  };
}

async function refetchWhenIdle(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // A response in flight may predate the change, and cancelling it would drop a requested page, so await it.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

export async function refetchInbox(queryClient: QueryClient): Promise<void> {
  await Promise.all(INBOX_QUERY_NAMES.map((name) => refetchWhenIdle(queryClient, [name])));
}
