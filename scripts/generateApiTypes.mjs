import fs from 'node:fs/promises';
import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { loadApiDocument } from '../server/src/apiDocument.js';

const declarations = astToString(await openapiTypescript(loadApiDocument()));
await fs.writeFile(
  new URL('../src/api/schema.d.ts', import.meta.url),
  COMMENT_HEADER + declarations,
);
