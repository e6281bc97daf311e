import {
  newSession,
  sessionEdit,
  sessionQuery,
} from '@work-photos/shared/schemas/session';
import { Router } from 'express';
import type { Services } from '../boot/services';
import { createSession } from '../sessions/createSession';
import { deleteSession } from '../sessions/deleteSession';
import { editSession } from '../sessions/editSession';
import { dismissNoteVersion, listNoteVersions } from '../sessions/keptNotes';
import { listSessions } from '../sessions/listSessions';
import { ownedSession } from '../sessions/ownedSession';
import { sessionReply } from '../sessions/sessionReply';
import { versionInPath } from './parameters';
import { caller, recordRequest } from './recordRequest';

export const sessionRoutes = (services: Services) =>
  Router()
    .post('/sessions', async (request, response) => {
      const { ownerId, passes } = caller(services, response);
      const { isNew, session } = await createSession(
        services,
        ownerId,
        newSession.parse(request.body),
      );
      response.status(isNew ? 201 : 200).json(sessionReply(session, passes));
    })
    .get('/sessions', async (request, response) => {
      const { ownerId, passes } = caller(services, response);
      const query = sessionQuery.parse(request.query);
      const page = await listSessions(services.db, ownerId, query);
      const sessions = page.sessions.map((row) => sessionReply(row, passes));
      response.json({ ...page, sessions });
    })
    .get('/sessions/:id', async (_request, response) => {
      const { ownerId, passes, id } = recordRequest(services, response);
      const session = await ownedSession(services.db, ownerId, id);
      response.json(sessionReply(session, passes));
    })
    .patch('/sessions/:id', async (request, response) => {
      const { ownerId, passes, id } = recordRequest(services, response);
      const edit = sessionEdit.parse(request.body);
      const session = await editSession(services, ownerId, id, edit);
      response.json(sessionReply(session, passes));
    })
    .delete('/sessions/:id', async (_request, response) => {
      const { ownerId, id } = recordRequest(services, response);
      await services.running.track(deleteSession(services, ownerId, id));
      response.status(204).end();
    })
    .get('/sessions/:id/note-versions', async (_request, response) => {
      const { ownerId, id } = recordRequest(services, response);
      const versions = await listNoteVersions(services.db, ownerId, id);
      response.json({ versions });
    })
    .delete(
      '/sessions/:id/note-versions/:versionId',
      async (request, response) => {
        const { ownerId } = caller(services, response);
        const { id, versionId } = versionInPath.parse(request.params);
        await dismissNoteVersion(services, ownerId, id, versionId);
        response.status(204).end();
      },
    );
