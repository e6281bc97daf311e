import { signUpRequest } from '@work-photos/shared/schemas/account';
import { Router, urlencoded, type Response } from 'express';
import { renderResetPage } from '../../frontend/src/render';
import { isLiveResetToken, resetPassword } from '../auth/passwordReset';
import type { Services } from '../boot/services';
import { sendPage } from './sendPage';

const resetForm = signUpRequest.pick({ password: true });

const sendDeadLink = (response: Response) =>
  sendPage(response, renderResetPage({ state: 'invalid' }), 400);

export const resetPageRoutes = (services: Services) =>
  Router()
    .all('/reset/:token', async (request, response, next) => {
      if (await isLiveResetToken(services, request.params.token)) return next();
      sendDeadLink(response);
    })
    .get('/reset/:token', (_request, response) => {
      sendPage(response, renderResetPage({ state: 'form' }));
    })
    .post('/reset/:token', urlencoded(), async (request, response) => {
      const form = resetForm.safeParse(request.body ?? {});
      if (!form.success) {
        const error = form.error.issues[0]?.message;
        sendPage(response, renderResetPage({ state: 'form', error }), 400);
      } else if (
        await resetPassword(services, request.params.token, form.data.password)
      ) {
        sendPage(response, renderResetPage({ state: 'done' }));
      } else {
        sendDeadLink(response);
      }
    });
