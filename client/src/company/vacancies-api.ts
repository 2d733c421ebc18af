import type {
  ApplicationDecision,
  ApplicationQuery,
  CompanyApplication,
} from '@berthbook/domain/schemas/application';
import type { BulkResult, ListPage } from '@berthbook/domain/schemas/http';
import type { CompanyJob, CompanyJobQuery, JobCreate, JobUpdate } from '@berthbook/domain/schemas/job';
import type { HttpClient } from '../http-client';

export interface VacanciesApi {
  listJobs: (query: CompanyJobQuery) => Promise<ListPage<CompanyJob>>;
  getJob: (id: string) => Promise<CompanyJob>;
  createJob: (job: JobCreate) => Promise<CompanyJob>;
  updateJob: (id: string, update: JobUpdate) => Promise<CompanyJob>;
  closeJob: (id: string) => Promise<CompanyJob>;
  reopenJob: (id: string) => Promise<CompanyJob>;
  listApplications: (query: ApplicationQuery) => Promise<ListPage<CompanyApplication>>;
  getApplication: (id: string) => Promise<CompanyApplication>;
  decideApplications: (decision: ApplicationDecision) => Promise<BulkResult>;
}

export function createVacanciesApi({ requestJson }: HttpClient): VacanciesApi {
  return {
    listJobs: (query) => requestJson('GET', '/company/jobs', { query }),
    getJob: (id) => requestJson('GET', `/company/jobs/${encodeURIComponent(id)}`),
    createJob: (body) => requestJson('POST', '/company/jobs', { body }),
    updateJob: (id, body) => requestJson('PUT', `/company/jobs/${id}`, { body }),
    closeJob: (id) => requestJson('POST', `/company/jobs/${id}/close`),
    reopenJob: (id) => requestJson('POST', `/company/jobs/${id}/reopen`),
    listApplications: (query) => requestJson('GET', '/company/applications', { query }),
    getApplication: (id) => requestJson('GET', `/company/applications/${encodeURIComponent(id)}`),
    decideApplications: (body) => requestJson('POST', '/company/applications/decisions', { body }),
  };
}
