import fc from 'fast-check';
import {
  createBadJsonArbitrary,
  createBadValueArbitrary,
  listBadCursors,
  type JsonSchema,
} from './bad-values';

/** An operation object of the OpenAPI document. */
interface Operation {
  parameters?: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema } | undefined> };
}

interface ValidRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  json?: object;
  init?: { headers?: Record<string, string>; body?: string | FormData };
}

/** `params` and `query` are URL-encoded. */
interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: string | FormData;
}

type Mutation = fc.Arbitrary<RequestParts>;

/** Keeps the request head under Node's limit of 16 KiB. */
const MAX_TEXT_LENGTH = 1200;
const COMMON_HEADER_NAMES = ['Content-Type', 'Accept-Encoding', 'If-None-Match', 'Range', 'Origin'];
const TUS_HEADER_NAMES = ['Upload-Length', 'Upload-Offset', 'Upload-Defer-Length', 'Upload-Concat'];
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const CONTENT_TYPES = ['application/json', 'multipart/form-data', 'application/offset+octet-stream'];
const FILE_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const MALFORMED_BODIES = [
  ...['', '{"a":', '\0', '--b--', '--b\r\nNo colon\r\n\r\n\r\n--b--', `${FILE_PART}truncated`],
  ...['', '%PDF-1.4', 'PK\x03\x04', '"\0,', `a\r\n${FILE_PART}b`].map(
    (file) => `${FILE_PART}${file}\r\n--b--`,
  ),
];

function createBadTextArbitrary(schema: JsonSchema, recordIds: string[] = []): fc.Arbitrary<string> {
  return createBadValueArbitrary(schema, recordIds).map((json) =>
    String(json.startsWith('"') ? JSON.parse(json) : json).slice(0, MAX_TEXT_LENGTH),
  );
}

/** Leaves `%` unescaped, so that invalid escape sequences reach the server. */
function encodeUrlText(text: string): string {
  return encodeURIComponent(Buffer.from(text).toString()).replaceAll('%25', '%');
}

function listParameterMutations(
  route: string,
  { parameters = [] }: Operation,
  recordIds: string[],
): Mutation[] {
  return parameters.flatMap(({ name, in: location, schema }): Mutation[] => {
    const valueSchema = name === 'cursor' ? { enum: listBadCursors(route) } : schema;
    const texts = createBadTextArbitrary(valueSchema, recordIds).map(encodeUrlText);
    if (location === 'path') return [texts.map((text) => ({ params: { [name]: text } }))];
    return location === 'query' ? [texts.map((text) => ({ query: { [name]: text } }))] : [];
  });
}

function createHeaderMutation(headerNames: string[], schema: JsonSchema): Mutation {
  return fc
    .tuple(fc.constantFrom(...headerNames), createBadTextArbitrary(schema))
    .map(([name, text]) => ({ headers: { [name]: encodeUrlText(text) } }));
}

function listTusMutations(validHeaders: Record<string, string>, recordIds: string[]): Mutation[] {
  if (!validHeaders['Tus-Resumable']) return [];
  const metadataPairs = validHeaders['Upload-Metadata']?.split(',') ?? [];
  return [
    createHeaderMutation(TUS_HEADER_NAMES, { type: 'integer' }),
    createHeaderMutation(Object.keys(validHeaders), { type: 'integer' }),
    ...metadataPairs.map((pair, index) =>
      createBadTextArbitrary({ format: 'uuid' }, recordIds).map((text) => {
        const badPair = `${pair.split(' ')[0]} ${Buffer.from(text).toString('base64')}`;
        return { headers: { 'Upload-Metadata': metadataPairs.with(index, badPair).join() } };
      }),
    ),
  ];
}

function listFormMutations(schema: JsonSchema, validForm: FormData, recordIds: string[]): Mutation[] {
  const fieldMutations = Object.entries(schema.properties ?? {}).map(([name, fieldSchema]) =>
    createBadTextArbitrary(fieldSchema, recordIds).map((text) => {
      const body = new FormData();
      validForm.forEach((value, key) => body.set(key, value));
      body.set(name, fieldSchema.format === 'binary' ? new Blob([text]) : text);
      return { body };
    }),
  );
  const headers = { 'Content-Type': MULTIPART_TYPE };
  return [...fieldMutations, fc.constantFrom(...MALFORMED_BODIES).map((body) => ({ headers, body }))];
}

function listBodyMutations({ requestBody }: Operation, valid: ValidRequest, recordIds: string[]): Mutation[] {
  const formSchema = requestBody?.content['multipart/form-data']?.schema;
  if (formSchema && valid.init?.body instanceof FormData)
    return listFormMutations(formSchema, valid.init.body, recordIds);

  const jsonSchema = requestBody?.content['application/json']?.schema;
  if (!jsonSchema) return [];
  // With a constant `id`, every create after the first would stop at the replay check.
  const bodies = createBadJsonArbitrary(jsonSchema, { ...valid.json, id: undefined }, recordIds);
  return [bodies.map((body) => ({ headers: { 'Content-Type': 'application/json' }, body }))];
}

function applyMutation(route: string, valid: ValidRequest, mutation: RequestParts) {
  const [method, pathTemplate = ''] = route.split(' ');
  const params = { ...valid.params, ...mutation.params };
  const query = Object.entries({ ...valid.query, ...mutation.query }).map((entry) => entry.join('='));
  const pathname = pathTemplate.replaceAll(/{(\w+)}/g, (_match, name: string) => String(params[name]));
  const headers = {
    ...(valid.json && { 'Content-Type': 'application/json' }),
    ...valid.init?.headers,
    ...mutation.headers,
  };
  const body = mutation.body ?? valid.init?.body ?? JSON.stringify(valid.json);
  return { path: `${pathname}?${query.join('&')}`, init: { method, headers, body } };
}

/** Generates copies of `valid` in which one parameter, header or body value is replaced. */
export function createBadRequestArbitrary(
  route: string,
  operation: Operation,
  valid: ValidRequest,
  recordIds: string[],
): fc.Arbitrary<{ path: string; init: RequestInit }> {
  const schemaMutations = [
    ...listParameterMutations(route, operation, recordIds),
    ...listTusMutations(valid.init?.headers ?? {}, recordIds),
    ...listBodyMutations(operation, valid, recordIds),
  ];
  const malformedBodyMutation = fc.record({
    headers: fc.record({ 'Content-Type': fc.constantFrom(MULTIPART_TYPE, ...CONTENT_TYPES) }),
    body: fc.constantFrom(...MALFORMED_BODIES),
  });
  return fc
    .oneof(
      createHeaderMutation(COMMON_HEADER_NAMES, {}),
      ...(operation.requestBody ? [malformedBodyMutation] : []),
      ...schemaMutations.map((arbitrary) => ({ weight: 10, arbitrary })),
    )
    .map((mutation) => applyMutation(route, valid, mutation));
}
