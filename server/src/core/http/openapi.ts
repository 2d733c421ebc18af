import { idField } from '@berthbook/domain/schemas/fields';
import { errorBodySchema } from '@berthbook/domain/schemas/http';
import { z } from 'zod';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}
type JsonBody<Schema> = JsonContent<Schema> & { required: true };
type JsonResponses<Status extends number, Schema> = Record<
  Status,
  JsonContent<Schema> & { description: string }
>;
type UploadBody = { required: true; content: { 'multipart/form-data': { schema: object } } };

function describeJson<Schema>(schema: Schema): JsonContent<Schema> {
  return { content: { 'application/json': { schema } } };
}

export const idParamsSchema = z.object({ id: idField });

export const ERROR_RESPONSES = { default: { description: 'Error', ...describeJson(errorBodySchema) } };
export const NO_CONTENT_RESPONSES = { 204: { description: 'Success' }, ...ERROR_RESPONSES };

/** Without `required`, a request that has no content type would skip validation. */
export function describeBody<Schema extends z.ZodType>(schema: Schema): JsonBody<Schema> {
  return { required: true, ...describeJson(schema) };
}

export function describeResponses<Status extends 200 | 201, Schema extends z.ZodType>(
  status: Status,
  schema: Schema,
): JsonResponses<Status, Schema> {
  const successResponses = { [status]: { description: 'Success', ...describeJson(schema) } };
  return { ...(successResponses as JsonResponses<Status, Schema>), ...ERROR_RESPONSES };
}

/** Uses plain JSON Schema, because the validator of a zod schema would buffer the whole upload. */
export function describeUpload(fields: Record<string, object> = {}): UploadBody {
  const properties = { file: { type: 'string', format: 'binary' }, ...fields };
  const schema = { type: 'object', required: ['file'], properties };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}
