import fc from 'fast-check';

export interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
}

const NESTING_DEPTH = 20_000;
const UNKNOWN_ID = 'ABCDEF01-2345-4678-89AB-CDEF01234567';

function encodeValues(...values: unknown[]): string[] {
  return values.map((value) => JSON.stringify(value));
}

// Values are JSON text, because `JSON.stringify` cannot produce 1e999 or this depth of nesting.
const WRONG_TYPES = [
  ...encodeValues(null, true, 0, 'text', [], {}, [null], [[]], { toString: 1, length: 1e9 }),
  '{"__proto__":{"id":1},"constructor":null}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
];
const STRINGS = encodeValues(
  ...['\0', 'a\0b', '\ud800', 'a\udfff', '', ' ', 'a\r\nb', '\u202e', '\u0301', '\uffff'],
  ...['%', '%00', '%ED%A0%80', '\\', '\'"{,}', '_%\\', '__proto__', 'constructor', 'x'.repeat(70_000)],
);
const NUMBERS = ['-1', '-0', '0.5', '32768', '2147483648', '9007199254740993', '1e308', '1e999', '"NaN"'];
const DATES = ['0000-01-01', '0001-01-01', '1900-01-01', '9999-12-31', '2023-02-29', '+275760-09-13'];
const TIMESTAMPS = DATES.flatMap((date) => [`${date}T00:00:00.000Z`, `${date}T23:59:59.9999999-23:59`]);

/** A cursor is decoded only under its list's keyset name, which by default is the path's last segment. */
const KEYSET_NAMES: Record<string, string> = { seafarers: 'crew:name:asc', 'due-off': 'dueOff' };

export function listBadCursors(route: string): string[] {
  const lastSegment = route.slice(route.lastIndexOf('/') + 1);
  const keysetName = KEYSET_NAMES[lastSegment] ?? lastSegment;
  return ['\0', '\ud800', ...DATES, ...TIMESTAMPS].map((sortValue) =>
    Buffer.from(JSON.stringify([keysetName, sortValue, UNKNOWN_ID])).toString('base64url'),
  );
}

/** Values of the declared type, which get further into a handler than values of a wrong type. */
function listEdgeValues(schema: JsonSchema, recordIds: string[]): string[] {
  const { type, format, minimum = 0, maximum = 0, maxLength = 100 } = schema;
  const types = [type].flat();
  if (schema.anyOf) return schema.anyOf.flatMap((variant) => listEdgeValues(variant, recordIds));
  if (schema.enum) return encodeValues(...schema.enum);
  if (schema.items) return listEdgeValues(schema.items, recordIds).map((item) => `[${item},${item}]`);
  if (format === 'date') return encodeValues(...DATES);
  if (format === 'date-time') return encodeValues(...TIMESTAMPS);
  if (format === 'uuid') return encodeValues(UNKNOWN_ID, '\0', ...recordIds);
  if (types.includes('object')) return WRONG_TYPES;
  if (types.includes('boolean')) return encodeValues(true, false);
  if (types.includes('integer') || types.includes('number'))
    return [...NUMBERS, ...encodeValues(minimum, maximum)];
  // U+FDFA grows 18 times under NFKD, and U+0130 doubles in lower case.
  return [...STRINGS, ...encodeValues('\ufdfa'.repeat(maxLength), '\u0130'.repeat(maxLength))];
}

/** Generates JSON text. `recordIds` are ids of existing records of any kind. */
export function createBadValueArbitrary(schema: JsonSchema, recordIds: string[]): fc.Arbitrary<string> {
  return fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...listEdgeValues(schema, recordIds)) },
    { weight: 1, arbitrary: fc.constantFrom(...WRONG_TYPES) },
    { weight: 1, arbitrary: fc.constantFrom(...STRINGS, ...NUMBERS, ...encodeValues(...DATES)) },
  );
}

/** Generates the JSON text of `validValue` with one value replaced, at any depth that `schema` describes. */
export function createBadJsonArbitrary(
  schema: JsonSchema,
  validValue: unknown,
  recordIds: string[],
): fc.Arbitrary<string> {
  const validMembers: Record<string, unknown> = Object(validValue);
  const nestedArbitraries = Object.entries(schema.properties ?? {}).map(([name, propertySchema]) => {
    const siblings = Object.entries(validMembers)
      .filter(([key, value]) => key !== name && value !== undefined)
      .map(([key, value]) => `"${key}":${JSON.stringify(value)}`);
    return createBadJsonArbitrary(propertySchema, validMembers[name], recordIds).map(
      (json) => `{${[...siblings, `"${name}":${json}`].join()}}`,
    );
  });
  if (schema.items) {
    const itemArbitrary = createBadJsonArbitrary(schema.items, validMembers[0], recordIds);
    nestedArbitraries.push(itemArbitrary.map((json) => `[${json}]`));
  }
  return fc.oneof(
    createBadValueArbitrary(schema, recordIds),
    ...nestedArbitraries.map((arbitrary) => ({ weight: 3, arbitrary })),
  );
}
