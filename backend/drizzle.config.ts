import { defineConfig } from 'drizzle-kit';
import { drizzleOptions } from './db/database';

export default defineConfig({
  ...drizzleOptions,
  dialect: 'postgresql',
  schema: 'backend/db/models',
  out: 'backend/db/migrations',
});
