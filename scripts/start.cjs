/* eslint-disable @typescript-eslint/no-require-imports -- the launcher must load before any ES module */
const { spawnSync } = require('node:child_process');

const { status } = spawnSync(process.execPath, [`${__dirname}/setUp.mjs`], {
  stdio: 'inherit',
});
if (status !== 0) process.exit(status ?? 1);
// The server runs in this very process, so that npm's signals reach it.
require('../bin/work-photo-organizer.cjs');
