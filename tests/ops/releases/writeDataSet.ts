// Run once at each release: npx tsx tests/ops/releases/writeDataSet.ts
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { version } from '../../../package.json';
import { at, createSession } from '../../support/records';
import { runCommand, startServerProcess } from '../../support/serverProcess';
import { lastingLink, makeSharedJob } from '../../support/sharedJob';
import { createTestStorage } from '../../support/testStorage';

const { dataDir: folder, remove } = await createTestStorage('');
const env = { DATA_DIR: join(folder, 'data') };
const server = await startServerProcess({ env });
const owner = await server.signUp('owner@example.com');

const job = await makeSharedJob(owner);
const revoked = await lastingLink(owner, job.session.id);
await owner.post(`/links/${revoked.id}/revoke`);
const disputed = await createSession(owner, { notes: 'The text that lost' });
await owner.patch(`/sessions/${disputed.id}`, {
  notes: 'The text that won',
  updatedAt: at(60),
});
const deleted = await createSession(owner);
await owner.delete(`/sessions/${deleted.id}`);

await server.kill('SIGTERM');
await runCommand(['backup', join(folder, 'backup')], { env });
writeFileSync(
  join(folder, 'expected.json'),
  JSON.stringify({
    email: owner.email,
    job: { ...job, picture: job.picture.toString('base64') },
    revokedPath: revoked.path,
    disputedId: disputed.id,
    deletedId: deleted.id,
  }),
);

const archive = execFileSync('tar', ['-cf', '-', '-C', folder, '.'], {
  maxBuffer: Infinity,
});
writeFileSync(
  join(import.meta.dirname, `${version}.tar.br`),
  brotliCompressSync(archive, {
    params: {
      [constants.BROTLI_PARAM_QUALITY]: 9,
      [constants.BROTLI_PARAM_LGWIN]: 24,
    },
  }),
);
await remove();
