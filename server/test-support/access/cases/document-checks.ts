import { documentSchema } from '@berthbook/domain/schemas/document';
import { allowActiveStaff, type AccessCase } from '../access-case';

export const ACCESS_CASES: AccessCase[] = [
  {
    route: 'PUT /api/company/documents/{id}/check',
    expected: allowActiveStaff(204),
    async buildRequest({ callers, documentId }) {
      const { updatedAt } = documentSchema.parse(
        (await callers.owner.get(`/api/documents/${documentId}`)).body,
      );
      return { params: { id: documentId }, json: { updatedAt, pageIds: [] } };
    },
  },
  {
    route: 'DELETE /api/company/documents/{id}/check',
    expected: allowActiveStaff(204),
    buildRequest: ({ documentId }) => ({ params: { id: documentId } }),
  },
];
