import { Refusal } from '@work-photos/shared/errors';
import { newLink } from '@work-photos/shared/schemas/link';
import { eq } from 'drizzle-orm';
import { Router, type Response } from 'express';
import type { Services } from '../boot/services';
import { links } from '../db/models/links';
import { createLink } from '../links/createLink';
import { isLive } from '../links/isLive';
import { listLinks } from '../links/listLinks';
import { revokeLink } from '../links/revokeLink';
import { idInPath } from './parameters';
import { publicOrigin } from './publicOrigin';
import { requireSignIn, signedIn } from './requireSignIn';

export const linkRoutes = (services: Services) => {
  const { db, now } = services;
  const ownerOf = (response: Response) => ({
    userId: signedIn(response).userId,
    origin: publicOrigin(services, response.req),
  });

  return Router()
    .use('/links', requireSignIn(services))
    .post('/links', async (request, response) => {
      const owner = ownerOf(response);
      const wanted = newLink.parse(request.body);
      const { id, isNew } = await createLink(services, owner.userId, wanted);
      const [link] = await listLinks(db, owner, eq(links.id, id));
      // The id was already another account's.
      if (!link) throw new Refusal('not_found');
      response.status(isNew ? 201 : 200).json(link);
    })
    .get('/links', async (_request, response) => {
      const live = await listLinks(db, ownerOf(response), isLive(now()));
      response.json({ links: live });
    })
    .post('/links/:id/revoke', async (request, response) => {
      const { id } = idInPath.parse(request.params);
      await revokeLink(db, signedIn(response).userId, id);
      response.status(204).end();
    });
};
