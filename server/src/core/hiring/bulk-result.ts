import type { BulkResult } from '@berthbook/domain/schemas/http';

export function buildBulkResult(requestedIds: string[], updatedIds: ReadonlySet<string>): BulkResult {
  const ids = [...new Set(requestedIds)];
  return {
    updatedIds: ids.filter((id) => updatedIds.has(id)),
    skippedIds: ids.filter((id) => !updatedIds.has(id)),
  };
}
