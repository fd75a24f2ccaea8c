import { writeFile } from 'node:fs/promises';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { factory } from 'typescript';

const inputFile = new URL('../server/openapi.json', import.meta.url);
const outputFile = new URL('../src/services/api/schema.d.ts', import.meta.url);

const nodes = await generateTypes(inputFile, {
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
  defaultNonNullable: false,
  transform: (schema) =>
    schema.format === 'binary' ? factory.createTypeReferenceNode('Blob') : undefined,
});

await writeFile(outputFile, COMMENT_HEADER + astToString(nodes));
