import { randomUUID } from 'node:crypto';
import { buildDocument, buildImageForm } from '../../fixtures';
import { allowOwner, allowSeafarers, type AccessCase } from '../access-case';
import type { Scenario } from '../scenario';

const UPLOAD_INCOMPLETE_STATUS = 409;

const buildDocumentRequest = ({ documentId }: Scenario) => ({ params: { id: documentId } });
const buildPageRequest = ({ documentId }: Scenario) => ({ params: { id: documentId, pageId: randomUUID() } });

export const ACCESS_CASES: AccessCase[] = [
  { route: 'GET /api/documents', expected: allowSeafarers() },
  {
    route: 'POST /api/documents',
    expected: allowSeafarers(201),
    buildRequest: () => ({ json: buildDocument() }),
  },
  { route: 'GET /api/documents/{id}', expected: allowOwner(), buildRequest: buildDocumentRequest },
  {
    route: 'PUT /api/documents/{id}',
    expected: allowOwner(),
    buildRequest: ({ documentId }) => ({ params: { id: documentId }, json: { title: 'Renamed' } }),
  },
  { route: 'DELETE /api/documents/{id}', expected: allowOwner(204), buildRequest: buildDocumentRequest },
  {
    route: 'POST /api/documents/{id}/image',
    expected: allowOwner(),
    buildRequest: async ({ documentId }) => ({
      params: { id: documentId },
      init: { body: await buildImageForm() },
    }),
  },
  {
    route: 'POST /api/documents/{id}/pages/{pageId}/complete',
    expected: allowOwner(UPLOAD_INCOMPLETE_STATUS),
    buildRequest: buildPageRequest,
  },
  {
    route: 'DELETE /api/documents/{id}/pages/{pageId}',
    expected: allowOwner(),
    buildRequest: buildPageRequest,
  },
  {
    route: 'PUT /api/documents/{id}/page-order',
    expected: allowOwner(),
    buildRequest: ({ documentId }) => ({ params: { id: documentId }, json: { pageIds: [randomUUID()] } }),
  },
];
