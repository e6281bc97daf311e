import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { request as httpsRequest, type RequestOptions } from 'node:https';
import { json } from 'node:stream/consumers';
import { expect } from 'vitest';
import { mediaFiles } from './mediaFiles';
import { encodeUpload, type Upload } from './records';

interface Sender {
  url: string;
  accessToken: string;
  tls?: RequestOptions;
}

const HELD_BACK = 100;

/** Sends an upload but for its last bytes, to be finished or cut later. */
export const startUpload = async (
  { url, accessToken, tls }: Sender,
  sessionId: string,
  upload?: Upload,
  otherHeaders = {},
) => {
  const { body, headers } = await encodeUpload(upload);
  const call = (tls ? httpsRequest : httpRequest)(
    `${url}/sessions/${sessionId}/photos`,
    {
      ...tls,
      method: 'POST',
      agent: false,
      headers: {
        authorization: `Bearer ${accessToken}`,
        ...headers,
        ...otherHeaders,
      },
    },
  );
  const reply = once(call, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  // An aborted upload has no reply.
  reply.catch(() => {});
  call.write(body.subarray(0, -HELD_BACK));
  return {
    reply,
    abort: () => call.on('error', () => {}).destroy(),
    finish() {
      call.end(body.subarray(-HELD_BACK));
      return reply;
    },
  };
};

/** Waits until the server is writing an upload. */
export const untilStaged = ({ dataDir }: { dataDir: string }) =>
  expect
    .poll(async () => (await mediaFiles(dataDir)).join())
    .toContain('staging');
