import { openApiDocument } from '../../../backend/openapi/openApiDocument';
import type { Account } from '../../support/apiClient';
import {
  at,
  createSession,
  sessionBody,
  uploadForm,
  uploadPhoto,
} from '../../support/records';

/** Every route of the OpenAPI file, which another test holds to the server's own. */
export const routes = Object.entries(openApiDocument().paths).flatMap(
  ([template, operations]) =>
    Object.entries(operations).map(
      ([method, { security, parameters = [] }]) => ({
        name: `${method.toUpperCase()} ${template}`,
        method: method.toUpperCase(),
        template,
        needsSignIn: !security,
        queryNames: parameters
          .filter((parameter) => parameter.in === 'query')
          .map(({ name }) => name),
      }),
    ),
);

/** One of each kind of record. */
export const furnish = async (owner: Account) => {
  const session = await createSession(owner, { notes: 'Private' });
  const path = `/sessions/${session.id}`;
  await owner.patch(path, { notes: 'Private too', updatedAt: at(1) });
  const photo = await uploadPhoto(owner, session.id);
  const { body: link } = await owner.post('/links', {
    scope: 'session',
    sessionId: session.id,
    expiresInDays: 7,
  });
  const [version] = (await owner.get(`${path}/note-versions`)).body.versions;
  const pass = (await owner.get(`/s/${link.token}/pass`)).body;
  return { owner, session, photo, link, version, pass };
};

/** A request that the route would take from the records' owner, in parts that a test can spoil. */
export const validRequest = async (
  { name, template },
  { owner, session, photo, link, version, pass },
) => {
  const { email, password, refreshToken } = owner;
  const stamped = { updatedAt: at(99), deviceId: 'A', sequence: 1 };
  const bodies = {
    'POST /auth/signup': { email: `new${email}`, password },
    'POST /auth/login': { email, password },
    'POST /auth/refresh': { refreshToken },
    'POST /auth/logout': { refreshToken },
    'POST /auth/reset': { email },
    'PATCH /account': { keepLocalCopy: true },
    'POST /geocode': { lat: 1, lng: 1 },
    'POST /sessions': sessionBody({
      id: session.id,
      accuracy: 5,
      notes: '',
      ...stamped,
    }),
    'PATCH /sessions/{id}': {
      title: 'T',
      address: 'A',
      notes: 'N',
      endedAt: at(99),
      baseNotesUpdatedAt: at(1),
      ...stamped,
    },
    'POST /sessions/{id}/photos': await uploadForm({ caption: '' }),
    'PATCH /photos/{id}': { caption: 'C', ...stamped },
    'POST /links': {
      id: link.id,
      scope: 'photos',
      sessionId: session.id,
      photoIds: [photo.id],
      expiresInDays: 1,
    },
  };
  const { id } =
    { sessions: session, links: link }[template.split('/')[1]] ?? photo;
  const values = {
    id,
    versionId: version.id,
    photoId: photo.id,
    size: 'original',
    token: link.token,
    pass,
  };
  const names = [...template.matchAll(/{(\w+)}/g)].map(([, name]) => name);
  return {
    parameters: Object.fromEntries(names.map((name) => [name, values[name]])),
    body: bodies[name],
  };
};

export const pathOf = (template: string, parameters: Record<string, string>) =>
  template.replace(/{(\w+)}/g, (_, name) => parameters[name]);
