import type { ListPage } from '@berthbook/domain/schemas/http';
import type { ZodType } from 'zod';
import { createApiError, parseRequest } from './api-errors';

interface Versioned {
  updatedAt: string;
}

type StoredRecord<Fields, ServerFields> = Fields & ServerFields & Versioned & { id: string };

interface RecordTableOptions<Fields, ServerFields> {
  fieldsSchema: ZodType<Fields>;
  /** The initial values of the fields that a request cannot set. */
  serverFields: ServerFields;
  generateId: () => string;
  /** Throws when `record` may not be stored beside `records`. */
  assertConstraints?: (
    record: StoredRecord<Fields, ServerFields>,
    records: StoredRecord<Fields, ServerFields>[],
  ) => void;
}

interface RecordTable<Item> {
  listRecords: () => Promise<ListPage<Item>>;
  createRecord: (request: { id?: string }) => Promise<Item>;
  updateRecord: (id: string, request: Partial<Versioned>) => Promise<Item>;
  deleteRecord: (id: string) => Promise<void>;
  getRecord: (id: string) => Item;
  storeRecord: (record: Item) => Item;
}

/** An update that changes nothing is never stale. */
export function applyUpdate<Item extends Versioned>(
  current: Item,
  fields: object,
  baseUpdatedAt?: string,
): Item {
  const updated = { ...current, ...fields };
  if (JSON.stringify(updated) === JSON.stringify(current)) return current;
  if (baseUpdatedAt && baseUpdatedAt !== current.updatedAt) throw createApiError(409, 'stale_update');
  const updateTime = Math.max(Date.now(), Date.parse(current.updatedAt) + 1);
  return { ...updated, updatedAt: new Date(updateTime).toISOString() };
}

export function createRecordTable<Fields extends object, ServerFields>({
  fieldsSchema,
  serverFields,
  generateId,
  assertConstraints,
}: RecordTableOptions<Fields, ServerFields>): RecordTable<StoredRecord<Fields, ServerFields>> {
  type Item = StoredRecord<Fields, ServerFields>;
  const recordsById = new Map<string, Item>();
  const creationJsonById = new Map<string, string>();
  const deletedIds = new Set<string>();

  function getRecord(id: string): Item {
    const record = recordsById.get(id);
    if (record) return record;
    throw deletedIds.has(id) ? createApiError(410, 'record_deleted') : createApiError(404, 'not_found');
  }

  function storeRecord(record: Item): Item {
    assertConstraints?.(record, [...recordsById.values()]);
    recordsById.set(record.id, record);
    return record;
  }

  return {
    getRecord,
    storeRecord,
    listRecords: async () => ({ items: [...recordsById.values()], nextCursor: null }),

    async createRecord({ id = generateId(), ...request }) {
      const fields = parseRequest(fieldsSchema, request);
      if (creationJsonById.has(id)) {
        const existingRecord = getRecord(id);
        if (creationJsonById.get(id) !== JSON.stringify(fields)) throw createApiError(409, 'id_conflict');
        return existingRecord;
      }
      const record = storeRecord({ ...fields, ...serverFields, id, updatedAt: new Date().toISOString() });
      creationJsonById.set(id, JSON.stringify(fields));
      return record;
    },

    async updateRecord(id, request) {
      const current = getRecord(id);
      const fields = parseRequest(fieldsSchema, { ...current, ...request });
      return storeRecord(applyUpdate(current, fields, request.updatedAt));
    },

    async deleteRecord(id) {
      if (!recordsById.delete(id) && !deletedIds.has(id)) throw createApiError(404, 'not_found');
      deletedIds.add(id);
    },
  };
}
