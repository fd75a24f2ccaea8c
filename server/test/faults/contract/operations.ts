// The operations of openapi.json, from which the tests in this directory are generated.
import openApi from '../../../openapi.json';

/** `roles` is undefined for a public operation, and `contentType` for one without a body. */
export const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { security, parameters = [], requestBody }]) => {
    const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
    return {
      name: `${method.toUpperCase()} ${path}`,
      method,
      path,
      roles: security[0]?.bearerToken,
      parameters,
      contentType,
      bodySchema: content?.schema,
      hasIdInput: [...parameters, content].some((input) => input && containsUuid(input.schema)),
    };
  }),
);

export const ROLES = openApi.components.schemas.Role.enum;

/** Follows references and unions, and omits `null`. */
export function listAlternatives(schema) {
  if (schema.$ref) {
    return listAlternatives(openApi.components.schemas[schema.$ref.split('/').at(-1)]);
  }

  const members = schema.anyOf ?? schema.oneOf;
  if (members) return members.flatMap(listAlternatives);
  return schema.type === 'null' ? [] : [schema];
}

function containsUuid(schema) {
  return listAlternatives(schema).some(
    ({ format, items, properties = {} }) =>
      format === 'uuid' || (items ? [items] : Object.values(properties)).some(containsUuid),
  );
}
