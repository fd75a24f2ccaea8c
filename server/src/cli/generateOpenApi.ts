import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../http/openApi.js';
import { routes } from '../routes.js';

const outputFile = new URL('../../openapi.json', import.meta.url);

await writeFile(outputFile, `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`);
