import { once } from 'node:events';
import { createServer } from 'node:http';

const answers = {
  '/page': [200, { 'content-type': 'text/html' }],
  '/redirect': [302, { location: '/page' }],
  '/unauthorized': [401, {}],
  '/forbidden': [403, {}],
  '/too-large': [413, {}],
};

/** A server on loopback that answers as Wi-Fi login pages and proxies do. */
export const startImpostor = async () => {
  const server = createServer((request, response) => {
    request
      .resume()
      .on('end', () =>
        response.writeHead(...answers[request.url]).end('<h1>Guest Wi-Fi</h1>'),
      );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close(),
  };
};
