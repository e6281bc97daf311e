import { serverAddresses } from '../boot/serverAddresses';
import { startServer } from '../boot/startServer';
import type { Settings } from '../config/settings';
import { version } from '../config/version';
import { say } from './say';

export const serve = async (settings: Settings) => {
  const server = await startServer(settings);
  // Stays listening: under npm, one Ctrl-C arrives twice.
  const stopAsked = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  const { local, network } = serverAddresses(settings.host, server.port);
  say(
    `Work Photo Organizer ${version} is running, with its data in ${settings.dataDir}`,
    `  On this computer: ${local}`,
    ...network.map((url) => `  On your network:  ${url}`),
    ...(settings.publicUrl
      ? [`  Public address:   ${settings.publicUrl}`]
      : []),
  );
  await stopAsked;
  say('Stopping, once uploads in progress have finished');
  await server.stop();
};
