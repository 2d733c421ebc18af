import { randomUUID } from 'node:crypto';
import type { Note, NoteCreate } from '@berthbook/domain/schemas/application';
import type { Company, StaffSession } from '@berthbook/domain/schemas/company';
import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import { ApiError } from '../../core/api-error';
import { isVisibleMembership } from '../../core/hiring/company-applications';
import type { Services } from '../../core/services';
import { applicationNotes, applications, memberships } from '../../db/schema';

const { applicationId: applicationIdColumn, ...NOTE_COLUMNS } = getTableColumns(applicationNotes);

/** Notes can quote the record, so they are not found once the membership has ended. */
interface NoteOperations {
  /** Oldest first. */
  listNotes: (company: Company, applicationId: string) => Promise<Note[]>;
  /** An identical replay succeeds and changes nothing. */
  createNote: (author: StaffSession, applicationId: string, request: NoteCreate) => Promise<Note>;
}

export function createNoteOperations({ database }: Services): NoteOperations {
  async function assertNotesAccessible(company: Company, applicationId: string): Promise<void> {
    const [application] = await database
      .select({ id: applications.id })
      .from(applications)
      .innerJoin(memberships, isVisibleMembership(company))
      .where(and(eq(applications.id, applicationId), ne(memberships.status, 'left')));
    if (!application) throw new ApiError('not_found');
  }

  return {
    async listNotes(company, applicationId) {
      await assertNotesAccessible(company, applicationId);
      return database
        .select(NOTE_COLUMNS)
        .from(applicationNotes)
        .where(eq(applicationIdColumn, applicationId))
        .orderBy(applicationNotes.createdAt, applicationNotes.id);
    },

    async createNote({ account, user }, applicationId, { id = randomUUID(), body }) {
      await assertNotesAccessible(account, applicationId);
      await database
        .insert(applicationNotes)
        .values({ id, applicationId, authorName: user.fullName, body })
        .onConflictDoNothing();
      const [note] = await database
        .select(NOTE_COLUMNS)
        .from(applicationNotes)
        .where(and(eq(applicationIdColumn, applicationId), eq(applicationNotes.id, id)));
      if (note?.body !== body) throw new ApiError('id_conflict');
      return note;
    },
  };
}
