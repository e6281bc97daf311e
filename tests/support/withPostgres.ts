// Runs a command with TEST_DATABASE_URL set to a PostgreSQL server of its own.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgresServer';

const postgres = await startPostgres();
const [command, ...args] = process.argv.slice(2);
// Ctrl-C ends the command, and this process stays to remove the server.
process.on('SIGINT', () => {});
const { status } = spawnSync(command!, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.remove();
process.exitCode = status ?? 1;
