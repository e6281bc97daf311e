import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { request as httpsRequest, type RequestOptions } from 'node:https';
import { json } from 'node:stream/consumers';
import { expect } from 'vitest';
import { mediaFiles, uploadForm, type Upload } from '../../support/records';

interface Destination {
  url: string;
  dataDir: string;
  accessToken: string;
  sessionId: string;
  tls?: RequestOptions;
}

/** Sends half of an upload and waits until the server is writing it. `finish` sends the rest. */
export const beginUpload = async (to: Destination, upload?: Upload) => {
  const encoded = new Response(await uploadForm(upload));
  const body = Buffer.from(await encoded.arrayBuffer());
  const request = (to.tls ? httpsRequest : httpRequest)(
    `${to.url}/sessions/${to.sessionId}/photos`,
    {
      ...to.tls,
      method: 'POST',
      headers: {
        authorization: `Bearer ${to.accessToken}`,
        'content-type': encoded.headers.get('content-type')!,
        'content-length': body.length,
      },
    },
  );
  const answered = once(request, 'response');
  const half = Math.floor(body.length / 2);
  request.write(body.subarray(0, half));
  await expect
    .poll(async () => (await mediaFiles(to.dataDir)).join())
    .toContain('staging');
  return {
    finish: async () => {
      request.end(body.subarray(half));
      const [response] = await answered;
      return { status: response.statusCode, body: await json(response) };
    },
  };
};
