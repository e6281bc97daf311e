import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Account } from '../../support/apiClient';
import { uploadForm, type Upload } from '../../support/records';

/** Sends an upload but for its last bytes, to be finished or cut later. */
export const startUpload = async (
  { url, accessToken }: Account,
  sessionId: string,
  upload?: Upload,
  headers = {},
) => {
  const encoded = new Response(await uploadForm(upload));
  const body = Buffer.from(await encoded.arrayBuffer());
  const call = request(`${url}/sessions/${sessionId}/photos`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': encoded.headers.get('content-type'),
      'content-length': body.length,
      ...headers,
    },
  });
  const reply = once(call, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  // An aborted upload has no reply.
  reply.catch(() => {});
  call.write(body.subarray(0, -100));
  return {
    reply,
    abort: () => call.on('error', () => {}).destroy(),
    finish() {
      call.end(body.subarray(-100));
      return reply;
    },
  };
};
