import { accountEdit } from '@work-photos/shared/schemas/account';
import { Router } from 'express';
import { deleteAccount, editAccount, readAccount } from '../auth/account';
import type { Services } from '../boot/services';
import { requireSignIn, signedIn } from './requireSignIn';

export const accountRoutes = (services: Services) =>
  Router()
    .use('/account', requireSignIn(services))
    .get('/account', async (_request, response) => {
      response.json(await readAccount(services, signedIn(response).userId));
    })
    .patch('/account', async (request, response) => {
      const { userId } = signedIn(response);
      const edit = accountEdit.parse(request.body);
      response.json(await editAccount(services, userId, edit));
    })
    .delete('/account', async (_request, response) => {
      await deleteAccount(services, signedIn(response).userId);
      response.status(202).end();
    });
