import { documentSchema } from '@berthbook/domain/schemas/document';
import { createImage } from '../../fixtures';
import { allowActiveStaff, type AccessCase } from '../access-case';
import type { Scenario } from '../scenario';

const EXPECTED_STATUSES = { ...allowActiveStaff(), owner: 200, otherSeafarer: 404 };

async function buildScanRequest({ callers, documentId }: Scenario) {
  const { body } = await callers.owner.postFile(
    `/api/documents/${documentId}/image`,
    await createImage().toBuffer(),
  );
  return { params: { id: documentSchema.parse(body).imageUrl?.split('/').at(-1) } };
}

export const ACCESS_CASES: AccessCase[] = [
  { route: 'GET /api/files/{id}', expected: EXPECTED_STATUSES, buildRequest: buildScanRequest },
  { route: 'GET /api/files/{id}/thumbnail', expected: EXPECTED_STATUSES, buildRequest: buildScanRequest },
];
