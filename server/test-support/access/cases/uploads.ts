import { randomUUID } from 'node:crypto';
import { allowOwner, type AccessCase } from '../access-case';
import type { Scenario } from '../scenario';

const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };
const PATCH_HEADERS = {
  ...TUS_HEADERS,
  'Upload-Offset': '0',
  'Content-Type': 'application/offset+octet-stream',
};

function buildCreationHeaders(documentId: string, pageId: string) {
  const metadata = `documentId ${btoa(documentId)},pageId ${btoa(pageId)},sha256 ${btoa('0'.repeat(64))}`;
  return { ...TUS_HEADERS, 'Upload-Length': '100', 'Upload-Metadata': metadata };
}

async function createUpload({ callers, documentId }: Scenario) {
  const pageId = randomUUID();
  await callers.owner.sendRequest('/api/uploads', {
    method: 'POST',
    headers: buildCreationHeaders(documentId, pageId),
  });
  return { pageId };
}

export const ACCESS_CASES: AccessCase[] = [
  {
    route: 'POST /api/uploads',
    expected: allowOwner(201),
    buildRequest: ({ documentId }) => ({ init: { headers: buildCreationHeaders(documentId, randomUUID()) } }),
  },
  {
    route: 'HEAD /api/uploads/{pageId}',
    expected: allowOwner(),
    buildRequest: async (scenario) => ({
      params: await createUpload(scenario),
      init: { headers: TUS_HEADERS },
    }),
  },
  {
    route: 'PATCH /api/uploads/{pageId}',
    expected: allowOwner(204),
    buildRequest: async (scenario) => ({
      params: await createUpload(scenario),
      init: { headers: PATCH_HEADERS, body: 'bytes' },
    }),
  },
];
