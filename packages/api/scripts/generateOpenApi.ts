import { writeFileSync } from 'node:fs';
import { routes } from '../src/features';
import { createOpenApiDocument } from '../src/routing/createOpenApiDocument';

writeFileSync('openapi.json', `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
