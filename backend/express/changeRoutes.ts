import {
  changesQuery,
  photoChangesQuery,
  type Changes,
  type PhotoChanges,
} from '@work-photos/shared/schemas/changes';
import { Router } from 'express';
import { toUser } from '../auth/toUser';
import type { Services } from '../boot/services';
import { readChanges } from '../changes/readChanges';
import { listPhotoChanges } from '../photos/listPhotos';
import { photoRecordOf } from '../photos/photoReply';
import { sessionReply } from '../sessions/sessionReply';
import { caller, recordRequest } from './recordRequest';

export const changeRoutes = (services: Services) =>
  Router()
    .get('/changes', async (request, response) => {
      const { ownerId, passes } = caller(services, response);
      const { cursor } = changesQuery.parse(request.query);
      const page = await readChanges(services, ownerId, cursor);
      response.json({
        ...page,
        sessions: page.sessions.map((row) => sessionReply(row, passes)),
        user: toUser(page.user),
        mediaPass: passes.forAccount(),
      } satisfies Changes);
    })
    .get('/sessions/:id/photo-changes', async (request, response) => {
      const { ownerId, id } = recordRequest(services, response);
      const { since } = photoChangesQuery.parse(request.query);
      const changes = await listPhotoChanges(services.db, ownerId, id, since);
      response.json({
        ...changes,
        photos: changes.photos.map(photoRecordOf),
      } satisfies PhotoChanges);
    });
