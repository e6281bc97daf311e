// Forked by startServer.cjs, because Jest cannot load the server's ES modules.
import { build } from '../../support/build';
import { startTestServer } from '../../support/testServer';

build('frontend');
const server = await startTestServer();
process.once('disconnect', () => server.stop().then(() => process.exit()));
process.send!(server.url);
