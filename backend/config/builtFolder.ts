import { fileURLToPath } from 'node:url';

/** The same two folders up from this source file and from the bundle. */
export const builtFolder = fileURLToPath(
  new URL('../../dist', import.meta.url),
);
