import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';
import { openApiDocument, openApiFile } from './openApiDocument';

await writeFile(
  openApiFile,
  await format(JSON.stringify(openApiDocument()), { parser: 'json' }),
);
