import { randomUUID } from 'node:crypto';

export const testPassword = 'correct horse battery';

/** Calls the API, and never throws on a status. `body` is parsed JSON, else text. */
export const apiClient = (url: string, accessToken?: string) => {
  const send = async (
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      get body() {
        return gotJson ? JSON.parse(bytes.toString()) : bytes.toString();
      },
    };
  };
  return {
    url,
    send,
    get: (path: string, headers?: Record<string, string>) =>
      send('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => send('POST', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
};

export type ApiClient = ReturnType<typeof apiClient>;

const enter = async (url: string, path: string, email: string) => {
  const password = testPassword;
  const { status, body } = await apiClient(url).post(path, { email, password });
  if (status >= 300) throw new Error(`${path}: ${JSON.stringify(body)}`);
  return {
    ...apiClient(url, body.accessToken),
    email,
    password,
    userId: body.user.id as string,
    accessToken: body.accessToken as string,
    refreshToken: body.refreshToken as string,
  };
};

/** A client for a new account. Its token lasts 15 minutes of the server's clock. */
export const signUp = (url: string, email = `${randomUUID()}@example.com`) =>
  enter(url, '/auth/signup', email);

/** A client for another sign-in of an account that `signUp` made. */
export const signIn = (url: string, email: string) =>
  enter(url, '/auth/login', email);

export type Account = Awaited<ReturnType<typeof signUp>>;
