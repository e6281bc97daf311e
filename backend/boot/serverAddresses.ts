import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

/** Where this computer reaches the server, and where phones on its network do. */
export const serverAddresses = (host: string | undefined, port: number) => {
  const toUrl = (name: string) =>
    `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
  if (host && host !== '0.0.0.0' && host !== '::') {
    return { local: toUrl(host), network: [] };
  }
  const network = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => toUrl(address));
  return { local: toUrl('localhost'), network };
};
