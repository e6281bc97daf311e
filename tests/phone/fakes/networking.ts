import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter, Platform } from 'react-native';
import { nativeDelay, phone } from './phone';

type Headers = Record<string, string>;
type Part = { headers: Headers; string?: string; uri?: string };
interface Outgoing {
  method: string;
  url: string;
  headers?: Headers;
  body?: Buffer;
  signal?: AbortSignal;
}

export const serverUrl = process.env.PHONE_SERVER_URL!;

const inFlight = new Map<number, AbortController>();
let lastId = 0;

export const callServer = async ({ url, body, ...options }: Outgoing) => {
  const [response] = await once(
    request(url, { ...options, agent: false }).end(body),
    'response',
  );
  return {
    status: response.statusCode as number,
    headers: response.headers,
    body: Buffer.concat(await response.toArray()),
  };
};

/** The phone's radio. It notes every address, and connects only to the test's server. */
export const send = async (outgoing: Outgoing) => {
  phone.requests.push(outgoing.url);
  if (phone.airplaneMode || !outgoing.url.startsWith(`${serverUrl}/`))
    throw new Error('The Internet connection appears to be offline.');
  return callServer(outgoing);
};

const BOUNDARY = 'native-boundary';

const encodePart = ({ headers, string, uri }: Part) => {
  if (uri && Platform.OS === 'android' && !headers['content-type'])
    throw new Error('Binary FormData part needs a content-type header.');
  const type = uri?.endsWith('.jpg') ? 'image/jpeg' : 'text/plain';
  const lines = Object.entries(
    uri && Platform.OS === 'ios'
      ? { ...headers, 'content-type': type }
      : headers,
  ).map(([name, value]) => `${name}: ${value}\r\n`);
  return [
    Buffer.from(`--${BOUNDARY}\r\n${lines.join('')}\r\n`),
    uri ? readFileSync(fileURLToPath(uri)) : Buffer.from(string!),
    Buffer.from('\r\n'),
  ];
};

const encode = (headers: Headers, data?: string | { getParts(): Part[] }) => {
  if (!data) return { headers };
  if (typeof data === 'string') return { headers, body: Buffer.from(data) };
  if (Platform.OS === 'android' && headers['content-type'])
    throw new Error(`multipart != ${headers['content-type']}`);
  return {
    headers: {
      ...headers,
      'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
    },
    body: Buffer.concat([
      ...data.getParts().flatMap(encodePart),
      Buffer.from(`--${BOUNDARY}--\r\n`),
    ]),
  };
};

const run = async (id: number, outgoing: () => Outgoing) => {
  const emit = (event: string, ...details: unknown[]) =>
    DeviceEventEmitter.emit(event, [id, ...details]);
  await nativeDelay();
  try {
    const call = outgoing();
    const total = call.body?.length;
    const replied = send({ ...call, signal: inFlight.get(id)?.signal });
    if (total && !phone.airplaneMode)
      for (const sent of [total >> 1, total])
        emit('didSendNetworkData', sent, total);
    const { status, headers, body } = await replied;
    emit('didReceiveNetworkResponse', status, headers, call.url);
    emit('didReceiveNetworkData', body.toString());
    emit('didCompleteNetworkResponse', null, false);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    // iOS never settles a request whose file part cannot be read.
    if (code !== 'ENOENT' || Platform.OS !== 'ios')
      emit('didCompleteNetworkResponse', message, false);
  }
  inFlight.delete(id);
};

/** In place of RCTNetworking, so that axios, XMLHttpRequest and FormData are the ones that a phone runs. */
export const networking = {
  addListener: DeviceEventEmitter.addListener.bind(DeviceEventEmitter),
  sendRequest(
    method,
    _name,
    url,
    headers,
    data,
    _type,
    _incremental,
    _timeout,
    onCreated,
  ) {
    const id = ++lastId;
    inFlight.set(id, new AbortController());
    onCreated(id);
    run(id, () => ({ method, url, ...encode(headers, data) }));
  },
  abortRequest: (id: number) => inFlight.get(id)?.abort(),
};
