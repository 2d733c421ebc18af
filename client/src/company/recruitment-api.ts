import type { Note, NoteCreate } from '@berthbook/domain/schemas/application';
import type { DocumentVersion } from '@berthbook/domain/schemas/crew';
import type { CrewInvitation, CrewInvitationPreview } from '@berthbook/domain/schemas/crew-invitation';
import type { ListPage } from '@berthbook/domain/schemas/http';
import type { CompanyJob } from '@berthbook/domain/schemas/job';
import type { HttpClient } from '../http-client';

export interface RecruitmentApi {
  /** Closes the job, and rejects its open applications with a notice that the berth is filled. */
  fillJob: (jobId: string) => Promise<CompanyJob>;
  listNotes: (applicationId: string) => Promise<ListPage<Note>>;
  createNote: (applicationId: string, note: NoteCreate) => Promise<Note>;
  checkDocument: (documentId: string, version: DocumentVersion) => Promise<void>;
  uncheckDocument: (documentId: string) => Promise<void>;

  previewCrewInvitations: (text: string) => Promise<CrewInvitationPreview>;
  /** Resolves to the invitations that were sent. */
  inviteCrew: (emails: string[]) => Promise<ListPage<CrewInvitation>>;
  listCrewInvitations: (cursor?: string) => Promise<ListPage<CrewInvitation>>;
  revokeCrewInvitation: (id: string) => Promise<void>;
}

export function createRecruitmentApi({ requestJson }: HttpClient): RecruitmentApi {
  return {
    fillJob: (jobId) => requestJson('POST', `/company/jobs/${jobId}/fill`),
    listNotes: (applicationId) => requestJson('GET', `/company/applications/${applicationId}/notes`),
    createNote: (applicationId, body) =>
      requestJson('POST', `/company/applications/${applicationId}/notes`, { body }),
    checkDocument: (documentId, body) =>
      requestJson('PUT', `/company/documents/${documentId}/check`, { body }),
    uncheckDocument: (documentId) => requestJson('DELETE', `/company/documents/${documentId}/check`),

    previewCrewInvitations: (text) =>
      requestJson('POST', '/company/crew-invitations/preview', { body: { text } }),
    inviteCrew: (emails) => requestJson('POST', '/company/crew-invitations', { body: { emails } }),
    listCrewInvitations: (cursor) => requestJson('GET', '/company/crew-invitations', { query: { cursor } }),
    revokeCrewInvitation: (id) => requestJson('DELETE', `/company/crew-invitations/${id}`),
  };
}
