/* eslint-disable @typescript-eslint/no-require-imports -- the launcher must load before any ES module */
const { spawnSync } = require('node:child_process');

const { status } = spawnSync(process.execPath, [`${__dirname}/setUp.mjs`], {
  stdio: 'inherit',
});
if (status !== 0) process.exit(status ?? 1);
// npm's signals must reach the server, so it runs in this very process, and the
// start script replaces its shell with `exec` (after `||` comes Windows, which has none).
require('../bin/work-photo-organizer.cjs');
