import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { startServer } from '../../backend/boot/startServer';
import { readSettings } from '../../backend/config/settings';
import { apiClient } from '../support/apiClient';
import { createMemoryDatabase } from '../support/memoryDatabase';
import { createMemoryMedia } from '../support/memoryMedia';
import { addSampleSessions } from './sampleSessions';

const { values: options } = parseArgs({
  options: { 'fail-uploads': { type: 'string', default: '0' } },
});
const failures = Number(options['fail-uploads']);
if (!Number.isInteger(failures) || failures < 0) {
  console.error('--fail-uploads takes a count, such as 3');
  process.exit(1);
}

// No other setting is read, so the demo can never touch a real install's data.
const dataDir = await mkdtemp(join(tmpdir(), 'work-photos-demo-'));
const { PORT = '4781', HOST } = process.env;
const media = createMemoryMedia();
const server = await startServer(
  readSettings({ PORT, HOST, DATA_DIR: dataDir }),
  { embedded: await createMemoryDatabase(), media },
);
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () =>
    server.stop().then(() => rm(dataDir, { recursive: true })),
  );

console.log('Drawing the sample photos…');
const url = `http://${HOST ?? 'localhost'}:${server.port}`;
const account = {
  email: 'demo@example.com',
  password: randomBytes(6).toString('hex'),
};
const { body } = await apiClient(url).post('/auth/signup', account);
const api = apiClient(url, body.accessToken);
const [latest] = await addSampleSessions(api);
const { body: link } = await api.post('/links', {
  scope: 'session',
  sessionId: latest.id,
  expiresInDays: 7,
});
media.failTimes(failures);

console.log(`
The demo is running. It keeps everything in memory, and forgets it at Ctrl+C.

  App:       ${url}/app
  Email:     ${account.email}
  Password:  ${account.password}
  A link:    ${link.url}
`);
