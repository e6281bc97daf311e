// Makes a clone ready to run: node scripts/setUp.mjs [parts to build]
import { install } from './install.mjs';
import { run } from './run.mjs';

install();
run(process.execPath, ['scripts/build.mjs', ...process.argv.slice(2)]);
