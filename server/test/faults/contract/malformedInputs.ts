// Derives malformed inputs from a valid one, by replacing one value that openapi.json declares.
import { createDecompressionBomb, createPhoto } from '../../factories/photos.js';
import { listAlternatives } from './operations.js';

const MALFORMED_TEXT = { 'NUL character': 'before\0after', 'overlong text': '!'.repeat(3000) };
const MALFORMED_NUMBERS = { text: 'abc', empty: '', huge: 1e300, 'huge negative': -1e300 };

const MALFORMED_VALUES_BY_KIND = {
  string: MALFORMED_TEXT,
  uuid: { ...MALFORMED_TEXT, 'invalid id': '42' },
  cursor: { ...MALFORMED_TEXT, negative: '-1', huge: '9'.repeat(30) },
  number: MALFORMED_NUMBERS,
  integer: { ...MALFORMED_NUMBERS, fraction: 1.5, 'over 32 bits': 2 ** 31 },
  boolean: { text: 'abc' },
  array: { text: 'abc', 'null item': [null] },
  object: { text: 'abc' },
  binary: {
    text: 'abc',
    'empty file': Buffer.alloc(0),
    'truncated image': (await createPhoto()).subarray(0, 200),
    'decompression bomb': await createDecompressionBomb(),
    'oversized file': Buffer.alloc(5 * 1024 * 1024 + 1),
  },
};

/** Returns `{ description, input }` for each malformed value of each parameter and body field. */
export function buildMalformedInputs(operation, validInput) {
  return [...listParameterCases(operation), ...listBodyCases(operation, validInput.body)].map(
    ({ keys, description, value }) => ({
      description: `${keys.join('.')}: ${description}`,
      input: replaceValue(validInput, keys, value),
    }),
  );
}

function listParameterCases({ parameters }) {
  return parameters.flatMap(({ name, in: location, required, schema }) => {
    const keys = [location, name];
    // HTTP cannot carry a NUL in a header, and the optional Accept-Language has no invalid value.
    if (location === 'header') {
      return required ? buildCases(keys, { empty: '', 'overlong text': '!'.repeat(3000) }) : [];
    }

    const values = name === 'cursor' ? MALFORMED_VALUES_BY_KIND.cursor : getMalformedValues(schema);
    return buildCases(keys, location === 'query' ? { ...values, repeated: ['1', '2'] } : values);
  });
}

function listBodyCases({ bodySchema }, body) {
  if (!bodySchema) return [];

  const malformedBodies = {
    truncated: '{"a":',
    oversized: { ...body, padding: 'x'.repeat(110_000) },
  };
  return [...buildCases(['body'], malformedBodies), ...listFieldCases(['body'], bodySchema, body)];
}

/** Covers every declared field of `value`, present or not, and the fields nested in those present. */
function listFieldCases(keys, schema, value) {
  if (typeof value !== 'object' || value === null) return [];

  const fields = listAlternatives(schema).flatMap(({ items, properties = {} }) => {
    if (!Array.isArray(value)) return Object.entries(properties);
    return items ? [[0, items]] : [];
  });
  return [...new Map(fields)].flatMap(([key, fieldSchema]) => [
    ...buildCases([...keys, key], { ...getMalformedValues(fieldSchema), 'wrong type': [1, 2] }),
    ...listFieldCases([...keys, key], fieldSchema, value[key]),
  ]);
}

function getMalformedValues(schema) {
  const [{ format, type }] = listAlternatives(schema);
  const values = MALFORMED_VALUES_BY_KIND[format] ?? MALFORMED_VALUES_BY_KIND[type];
  if (!values) throw new Error(`No malformed values are defined for type=${type}`);
  return values;
}

function buildCases(keys, valueByDescription) {
  return Object.entries(valueByDescription).map(([description, value]) => ({
    keys,
    description,
    value,
  }));
}

/** Returns a copy of `container` with `value` at the path of `keys`. */
function replaceValue(container, [key, ...nestedKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = nestedKeys.length === 0 ? value : replaceValue(copy[key], nestedKeys, value);
  return copy;
}
