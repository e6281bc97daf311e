import { finished } from 'node:stream/promises';
import { captionEdit } from '@work-photos/shared/schemas/photo';
import { Router, type Request, type Response } from 'express';
import type { Services } from '../boot/services';
import { queuePreview } from '../media/previews';
import { sendPhoto } from '../media/sendPhoto';
import { addPhoto } from '../photos/addPhoto';
import { deletePhoto } from '../photos/deletePhoto';
import { editCaption } from '../photos/editCaption';
import { listPhotos } from '../photos/listPhotos';
import { redeemPass } from '../photos/mediaPasses';
import { photoReply } from '../photos/photoReply';
import { ownedSession } from '../sessions/ownedSession';
import { sessionReply } from '../sessions/sessionReply';
import { passInQuery, sizeInPath } from './parameters';
import { checkUploadLength, receiveUpload } from './receiveUpload';
import { recordRequest } from './recordRequest';

const takeUpload = async (
  services: Services,
  request: Request,
  response: Response,
) => {
  const { ownerId, id: sessionId } = recordRequest(services, response);
  checkUploadLength(request);
  const staged = await ownedSession(services.db, ownerId, sessionId)
    .then(() => services.media.stage())
    .catch(async (refusal: unknown) => {
      // A sender that is still writing would see a cut connection, not the reason.
      await finished(request.resume()).catch(() => {});
      throw refusal;
    });
  try {
    const fields = await receiveUpload(request, response, staged);
    return await addPhoto(services, { ownerId, sessionId }, fields, staged);
  } finally {
    await staged.discard();
  }
};

export const photoRoutes = (services: Services) =>
  Router()
    .post('/sessions/:id/photos', async (request, response) => {
      const added = await services.running.track(
        takeUpload(services, request, response),
      );
      const { passes } = recordRequest(services, response);
      response.status(added.isNew ? 201 : 200).json({
        ...photoReply(added.photo, passes),
        session: sessionReply(added.session, passes),
      });
      queuePreview(services, added.photo.storageKey).catch((error) =>
        services.log.error('Could not make a preview', error),
      );
    })
    .get('/sessions/:id/photos', async (_request, response) => {
      const { ownerId, passes, id } = recordRequest(services, response);
      const rows = await listPhotos(services.db, ownerId, id);
      response.json({ photos: rows.map((row) => photoReply(row, passes)) });
    })
    .patch('/photos/:id', async (request, response) => {
      const { ownerId, passes, id } = recordRequest(services, response);
      const edit = captionEdit.parse(request.body);
      const photo = await editCaption(services, ownerId, id, edit);
      response.json(photoReply(photo, passes));
    })
    .delete('/photos/:id', async (_request, response) => {
      const { ownerId, id } = recordRequest(services, response);
      await services.running.track(deletePhoto(services, ownerId, id));
      response.status(204).end();
    })
    .get('/media/:id/:size', async (request, response) => {
      const { id, size } = sizeInPath.parse(request.params);
      const { pass } = passInQuery.parse(request.query);
      const storageKey = await redeemPass(services, pass, id);
      await sendPhoto(services, response, storageKey, size);
    });
