import { SECOND } from '@work-photos/shared/durations';
import { SERVER_TIME_HEADER } from '@work-photos/shared/protocol';
import { errorReply } from '@work-photos/shared/schemas/service';
import type { AxiosInstance, AxiosProgressEvent, AxiosResponse } from 'axios';
import type { z } from 'zod';
import { ServerRefusal, TransferError } from './failures';
import type { ServerClock } from './ServerClock';

export interface Server {
  url: string;
  http: AxiosInstance;
  clock: ServerClock;
}

export interface Call<Reply> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  reply: z.ZodType<Reply>;
  accessToken?: string;
  timeoutMs?: number;
  upload?: UploadWatch;
}

/** An upload's timeout starts again whenever bytes move. */
export interface UploadWatch {
  onProgress: (fraction: number) => void;
  /**
   * The system reports bytes as sent once it has buffered them, which can be a
   * minute early. So after the last byte, the reply gets the time that this rate needs.
   */
  slowestBytesPerSecond: number;
}

const TIMEOUT = 30 * SECOND;

// Android's own timeout covers a whole call, which no large upload on a weak signal would fit in.
const sendWatched = async (
  { url, http, clock }: Server,
  call: Call<unknown>,
  abort: AbortController,
) => {
  let stalled = false;
  let bytesSent = 0;
  const startWatchdog = (delayMs: number) =>
    clock.device.after(delayMs, () => {
      stalled = true;
      abort.abort();
    });
  let stopWatchdog: (() => void) | null = startWatchdog(
    call.timeoutMs ?? TIMEOUT,
  );
  const onUploadProgress = ({ loaded, progress = 0 }: AxiosProgressEvent) => {
    if (!call.upload || !stopWatchdog || loaded <= bytesSent) return;
    bytesSent = loaded;
    const drainMs =
      progress < 1 ? 0 : (loaded / call.upload.slowestBytesPerSecond) * SECOND;
    stopWatchdog();
    stopWatchdog = startWatchdog(Math.max(TIMEOUT, drainMs));
    call.upload.onProgress(progress);
  };
  try {
    return await http.request<unknown>({
      method: call.method,
      url: url + call.path,
      data: call.body,
      headers: call.accessToken
        ? { Authorization: `Bearer ${call.accessToken}` }
        : {},
      signal: abort.signal,
      validateStatus: null,
      onUploadProgress: call.upload && onUploadProgress,
    });
  } catch {
    throw new TransferError(
      stalled ? 'The connection stalled' : 'The connection was cut',
      stalled,
    );
  } finally {
    stopWatchdog();
    stopWatchdog = null;
  }
};

const foreignAnswer = ({ status }: AxiosResponse) =>
  new TransferError(
    status === 413
      ? 'A proxy in front of the server refuses files this large'
      : `Something other than the server answered (HTTP ${status})`,
  );

/** Makes one call, and believes the answer only if it is our server's. */
export const exchange = async <Reply>(
  server: Server,
  call: Call<Reply>,
  abort = new AbortController(),
) => {
  const sentAt = server.clock.device.now();
  const response = await sendWatched(server, call, abort);
  const serverTime = Date.parse(String(response.headers[SERVER_TIME_HEADER]));
  if (Number.isNaN(serverTime)) throw foreignAnswer(response);
  server.clock.learn(serverTime, sentAt);

  if (response.status >= 400) {
    const refusal = errorReply.safeParse(response.data).data;
    throw refusal
      ? new ServerRefusal(response.status, refusal.code, refusal.message)
      : foreignAnswer(response);
  }
  const reply = call.reply.safeParse(response.data);
  if (!reply.success)
    throw new TransferError("The server's answer could not be read");
  return reply.data;
};
