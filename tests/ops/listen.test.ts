import { get, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../../backend/boot/listen';
import { readSettings } from '../../backend/config/settings';

/** Serves `answer`, and gives a function that asks on a new connection. */
const serve = async (answer) => {
  const app = express().get('/', answer);
  const settings = readSettings({ PORT: '0', HOST: '127.0.0.1' });
  const { port, close } = await listen(app, settings);
  onTestFinished(close);
  return () =>
    new Promise((resolve, reject) => {
      get({ host: '127.0.0.1', port, agent: false }, (reply) =>
        resolve(json(reply)),
      ).on('error', reject);
    });
};

/** How many of the clients that arrive together are connected when the first is served. */
const connectedAtFirstRequest = async (clients: number) => {
  const ask = await serve(({ socket }, response) =>
    (socket.server as Server).getConnections((_error, count) =>
      response.json(count),
    ),
  );
  return (await Promise.all(Array.from({ length: clients }, ask)))[0];
};

test('clients that arrive together are all let in before any is served', async () => {
  expect(await connectedAtFirstRequest(30)).toBe(30);
});

test('a long stream of new connections does not hold up the first request', async () => {
  expect(await connectedAtFirstRequest(120)).toBeLessThan(120);
});

test('requests and responses keep the prototype that they were made with', async () => {
  const ask = await serve((request, response) =>
    response.json(
      [request, response].map(
        (message) =>
          Object.getPrototypeOf(message) === message.constructor.prototype,
      ),
    ),
  );
  expect(await ask()).toEqual([true, true]);
});
