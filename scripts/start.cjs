/* eslint-disable @typescript-eslint/no-require-imports -- the launcher must load before any ES module */
const { spawnSync } = require('node:child_process');

const shell = process.ppid;
const { status } = spawnSync(process.execPath, [`${__dirname}/setUp.mjs`], {
  stdio: 'inherit',
});
if (status !== 0) process.exit(status ?? 1);

// npm passes SIGTERM to its shell, and Debian's shell dies without passing it on.
setInterval(() => {
  if (process.ppid !== shell) process.kill(process.pid, 'SIGTERM');
}, 200).unref();

require('../bin/work-photo-organizer.cjs');
