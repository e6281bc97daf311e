import { errorReply } from '@work-photos/shared/schemas/service';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { tinyJpeg } from '../../support/jpegs';
import { tryUpload } from '../../support/records';
import { withServer } from '../../support/withServer';
import { furnish, pathOf, routes, validRequest } from './routes';

const world = withServer();
let records;
beforeEach(async () => {
  records = await furnish(world.owner);
});

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '%zz',
    "'; --",
    '__proto__',
    '../../secret',
    '<b>',
    '\r\nSet-Cookie: a=b',
    'NaN',
    '-1',
    '1.5',
    '1e999',
    '9'.repeat(30),
    '2147483648',
    '0000-00-00',
    '0000-01-01',
    '2024-02-30',
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00+23:59',
    '8999-12-31T23:59:59-23:59',
    '9999-12-31T23:59:59Z',
    '2024-05-14T24:00:60Z',
    '2024-05-14T15:00:00.123456789012Z',
    '00000000-0000-0000-0000-000000000000',
    'ffffffff-ffff-ffff-ffff-fffffffffffg',
    '+05:30',
    'é'.repeat(1500),
    '🏠'.repeat(60),
    '\ufdfa'.repeat(100),
    Buffer.from(
      '0000-01-01T00:00:00.000Z 00000000-0000-0000-0000-000000000000',
    ).toString('base64url'),
  ),
  fc.string({ unit: 'binary' }),
);
const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(
    null,
    undefined,
    true,
    [],
    {},
    [[]],
    ['\0'],
    -1,
    0.5,
    5e-324,
    1e308,
    2 ** 31,
    2 ** 53 - 1,
    2 ** 53,
    'x'.repeat(9000),
  ),
  fc.jsonValue({ maxDepth: 2 }),
);
const inUrl = (text: string) =>
  text.startsWith('%')
    ? text
    : encodeURIComponent(Buffer.from(text).toString());

const expectClearRefusal = ({ status, headers, body }) => {
  expect(status).toBeGreaterThanOrEqual(400);
  expect(status).toBeLessThan(500);
  if (headers.get('content-type').includes('html'))
    return expect(body).toContain('This link is no longer available');
  expect(errorReply.parse(body).message).toMatch(/[a-z]{3}/i);
  expect(body.message).not.toMatch(/node_modules|Failed query|\n\s+at /);
};

/** An odd value can still be a valid one. */
const expectNoFault = (reply) => {
  if (reply.status >= 400) expectClearRefusal(reply);
  expect(world.server.logged.filter((line) => line.includes('error:'))).toEqual(
    [],
  );
};

const check = (arbitrary, numRuns, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), {
    seed: 8,
    numRuns,
    endOnFailure: true,
  });
const withBody = routes.filter(
  ({ method, name }) => /^P/.test(method) && !name.endsWith('revoke'),
);

test.each(routes.filter(({ template }) => template.includes('{')))(
  '$name refuses a malformed path',
  async (route) => {
    const { parameters, body } = await validRequest(route, records);
    // A URL drops an empty or dotted part, and dismissing an unknown version is no error.
    const part = oddText.filter((text) => !/^(\.*|[0-]{36})$/.test(text));
    await check(
      fc.tuple(fc.constantFrom(...Object.keys(parameters)), part),
      60,
      async ([name, text]) => {
        const path = pathOf(route.template, {
          ...parameters,
          [name]: inUrl(text),
        });
        expectClearRefusal(await world.owner.send(route.method, path, body));
      },
    );
  },
);

test.each(routes.filter(({ queryNames }) => queryNames.length > 0))(
  '$name survives any query',
  async (route) => {
    const path = pathOf(
      route.template,
      (await validRequest(route, records)).parameters,
    );
    const pair = fc.tuple(
      fc.constantFrom(...route.queryNames),
      fc.constantFrom('=', '=', '=', '[]='),
      oddText.filter((text) => text.length < 500),
    );
    await check(
      fc.array(pair, { minLength: 1, maxLength: 2 }),
      60 * route.queryNames.length,
      async (pairs) => {
        const query = pairs
          .map(([name, equals, text]) => name + equals + inUrl(text))
          .join('&');
        expectNoFault(await world.owner.get(`${path}?${query}`));
      },
    );
  },
);

test.each(withBody)('$name survives any value in any field', async (route) => {
  const first = (await validRequest(route, records)).body;
  const names =
    first instanceof FormData ? [...first.keys()] : Object.keys(first);
  let turn = 0;
  await check(
    fc.tuple(fc.constantFrom(...names), oddValue),
    40 * names.length,
    async ([name, value]) => {
      const { parameters, body } = await validRequest(route, records);
      // A repeated id or receipt would end the request before the value is stored.
      if (body.sequence) body.sequence = turn += 1;
      if (body.id) body.id = crypto.randomUUID();
      if (body instanceof FormData)
        body.set(
          name,
          typeof value === 'string' ? value : `${JSON.stringify(value)}`,
        );
      else body[name] = value;
      // Each is a new email, so that the guard against guessing does not slow the test.
      if (name === 'password') body.email = `${(turn += 1)}${body.email}`;
      expectNoFault(
        await world.owner.send(
          route.method,
          pathOf(route.template, parameters),
          body,
        ),
      );
    },
  );
});

test.each(withBody)('$name refuses a body of the wrong kind', async (route) => {
  const path = pathOf(
    route.template,
    (await validRequest(route, records)).parameters,
  );
  const sendRaw = async ([body, headers]) => {
    const response = await fetch(world.server.url + path, {
      method: route.method,
      body,
      headers: {
        authorization: `Bearer ${world.owner.accessToken}`,
        'content-type': 'application/json',
        ...headers,
      },
    });
    expectClearRefusal({
      status: response.status,
      headers: response.headers,
      body: await response.json(),
    });
  };
  for (const raw of [
    [undefined],
    ['{'],
    ['null'],
    ['[]'],
    ['"text"'],
    ['{}'],
    [Buffer.from([0xff, 0xfe, 0])],
    ['['.repeat(50_000) + ']'.repeat(50_000)],
    [JSON.stringify({ padding: 'x'.repeat(300_000) })],
    ['{}', { 'content-encoding': 'gzip' }],
    ['{}', { 'content-type': 'application/json; charset=ebcdic' }],
    ['a=b', { 'content-type': 'application/x-www-form-urlencoded' }],
    [
      '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\ncut',
      { 'content-type': 'multipart/form-data; boundary=x' },
    ],
  ])
    await sendRaw(raw);
});

test('a JPEG with any bytes changed is refused, or else can be shown', async () => {
  const thumbnail = await tinyJpeg(1);
  const change = fc.tuple(
    fc.nat(thumbnail.length - 1),
    fc.oneof(fc.nat(255), fc.constant(255)),
  );
  await check(
    fc.array(change, { minLength: 1, maxLength: 4 }),
    200,
    async (changes) => {
      const photo = Buffer.from(thumbnail);
      for (const [offset, byte] of changes) photo[offset] = byte;
      const reply = await tryUpload(world.owner, records.session.id, {
        photo,
        thumbnail,
      });
      expectNoFault(reply);
      if (reply.status === 201)
        expect((await world.owner.get(reply.body.urls.preview)).status).toBe(
          200,
        );
    },
  );
});
