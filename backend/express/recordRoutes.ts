import { geocodeRequest } from '@work-photos/shared/schemas/service';
import { Router } from 'express';
import type { Services } from '../boot/services';
import { addressAt } from '../places/addressAt';
import { changeRoutes } from './changeRoutes';
import { photoRoutes } from './photoRoutes';
import { requireSignIn } from './requireSignIn';
import { sessionRoutes } from './sessionRoutes';

/** Everything about an account's sessions and photos. `/media` rests on its pass, not the access token. */
export const recordRoutes = (services: Services) =>
  Router()
    .use(
      ['/sessions', '/photos', '/changes', '/geocode'],
      requireSignIn(services),
    )
    .use(changeRoutes(services), photoRoutes(services), sessionRoutes(services))
    .post('/geocode', async (request, response) => {
      const fix = geocodeRequest.parse(request.body);
      response.json({ address: await addressAt(fix) });
    });
