const { fork } = require('node:child_process');
const { join } = require('node:path');

/** One real server for all the suites. Each test signs up its own account. */
module.exports = async () => {
  const server = fork(join(__dirname, 'serve.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.phoneServer = server;
  process.env.PHONE_SERVER_URL = await new Promise((resolve, reject) =>
    server
      .once('message', resolve)
      .once('exit', () => reject(new Error('The server did not start'))),
  );
};
