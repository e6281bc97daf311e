import { randomUUID } from 'node:crypto';
import { callServer, serverUrl } from '../fakes/networking';

const call = async (
  method: string,
  path: string,
  json?: object,
  token = '',
) => {
  const { body } = await callServer({
    method,
    url: serverUrl + path,
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${token}`,
    },
    body: json && Buffer.from(JSON.stringify(json)),
  });
  return JSON.parse(body.toString());
};

export const newAccount = () => ({
  email: `${randomUUID()}@example.com`,
  password: 'correct horse battery',
});

export type Account = ReturnType<typeof newAccount>;

/** The account's sessions as the server has them, newest first, seen from another computer. */
export const sessionsOnServer = async (account: Account) => {
  const { accessToken } = await call('POST', '/auth/login', account);
  return (await call('GET', '/sessions', undefined, accessToken)).sessions;
};

/** What a client with no account gets at an address. */
export const visit = async (url: string) => {
  const { status, body } = await callServer({ method: 'GET', url });
  return { status, body, text: body.toString() };
};
