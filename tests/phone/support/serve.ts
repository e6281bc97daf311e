// Forked by startServer.cjs, because Jest cannot load the harness's ES modules.
import { startServerProcess } from '../../support/serverProcess';

const server = await startServerProcess();
process.once('disconnect', () => server.stop());
process.send!(`http://127.0.0.1:${server.port}`);
