import { Refusal } from '@work-photos/shared/errors';
import {
  refreshRequest,
  resetRequest,
  signInRequest,
  signUpRequest,
} from '@work-photos/shared/schemas/account';
import { Router } from 'express';
import { mailResetLink } from '../auth/mailResetLink';
import { signIn, signUp } from '../auth/signIn';
import { endSignIn, rotateTokens } from '../auth/signInTokens';
import type { Services } from '../boot/services';
import { resetLimits, signInLimits, wasSlowed } from './authLimits';

export const authRoutes = (services: Services) =>
  Router()
    .post('/auth/signup', async (request, response) => {
      const reply = await signUp(services, signUpRequest.parse(request.body));
      response.status(201).json(reply);
    })
    .post('/auth/login', ...signInLimits(), async (request, response) => {
      const reply = await signIn(services, signInRequest.parse(request.body));
      if (!reply) {
        throw new Refusal(
          wasSlowed(response) ? 'too_many_requests' : 'wrong_credentials',
        );
      }
      response.json(reply);
    })
    .post('/auth/refresh', async (request, response) => {
      const { refreshToken } = refreshRequest.parse(request.body);
      response.json(await rotateTokens(services, refreshToken));
    })
    .post('/auth/logout', async (request, response) => {
      const { refreshToken } = refreshRequest.parse(request.body);
      await endSignIn(services, refreshToken);
      response.status(204).end();
    })
    .post('/auth/reset', ...resetLimits(), (request, response) => {
      const { email } = resetRequest.parse(request.body);
      const byEmail = Boolean(services.settings.smtpUrl);
      // Answered first, so that the time taken does not tell whether the account exists.
      response.status(202).json({ delivery: byEmail ? 'email' : 'operator' });
      if (byEmail) {
        services.running
          .track(mailResetLink(services, email))
          .catch((error) =>
            services.log.warn('A reset email was not sent', error),
          );
      }
    });
