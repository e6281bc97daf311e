import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createApp } from '../../../backend/express/createApp';
import {
  openApiDocument,
  openApiFile,
} from '../../../backend/openapi/openApiDocument';
import { withServer } from '../../support/withServer';
import { furnish, pathOf, routes, validRequest } from './routes';

const world = withServer();

test('docs/openapi.json is current: `npm run openapi` writes it', async () => {
  expect(JSON.parse(await readFile(openApiFile, 'utf8'))).toEqual(
    openApiDocument(),
  );
});

test('it describes every route of the server but the pages for people', () => {
  const mounted = ({ stack }) =>
    stack.flatMap(({ route, handle }) => {
      if (!route) return handle.stack ? mounted(handle) : [];
      return Object.keys(route.methods).map(
        (method) => `${method.toUpperCase()} ${route.path}`,
      );
    });
  const shapeOf = (name: string) => name.replace(/:\w+|{\w+}/g, '*');
  const described = routes.map(({ name }) => shapeOf(name));
  const served = mounted(createApp(world.server.services).router).map(shapeOf);
  expect(served).toContain('POST /sessions/*/photos');
  const pages = /^\w+ \/($|app|reset|favicon|\^)/;
  expect(
    served.filter((name) => !pages.test(name) && !described.includes(name)),
  ).toEqual([]);
});

test('every route that it describes answers with a status that it lists', async () => {
  const { paths } = openApiDocument();
  for (const route of routes) {
    const records = await furnish(await world.server.signUp());
    const { parameters, body } = await validRequest(route, records);
    const query = route.template.startsWith('/media')
      ? `?${records.photo.urls.original.split('?')[1]}`
      : '';
    const { status } = await records.owner.send(
      route.method,
      pathOf(route.template, parameters) + query,
      body,
    );
    expect(status, route.name).toBeLessThan(400);
    expect(
      paths[route.template][route.method.toLowerCase()].responses,
      route.name,
    ).toHaveProperty(`${status}`);
  }
});
