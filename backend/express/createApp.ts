import { toIso } from '@work-photos/shared/durations';
import { Refusal } from '@work-photos/shared/errors';
import { limits } from '@work-photos/shared/limits';
import { SERVER_TIME_HEADER } from '@work-photos/shared/protocol';
import compression from 'compression';
import { sql } from 'drizzle-orm';
import express from 'express';
import type { Services } from '../boot/services';
import { version } from '../config/version';
import { accountRoutes } from './accountRoutes';
import { answerFailure } from './answerFailure';
import { authRoutes } from './authRoutes';
import { browserAppRoutes } from './browserAppRoutes';
import { keepDatabaseFloor } from './keepDatabaseFloor';
import { linkRoutes } from './linkRoutes';
import { recordRoutes } from './recordRoutes';
import { resetPageRoutes } from './resetPageRoutes';
import { shareRoutes } from './shareRoutes';

export const createApp = (services: Services) =>
  express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', services.settings.trustProxy)
    // First, so that a client's page and photos pay for nothing below.
    .use(shareRoutes(services))
    .use(browserAppRoutes())
    .use(resetPageRoutes(services))
    .use((_request, response, next) => {
      response.setHeader(SERVER_TIME_HEADER, toIso(services.now()));
      response.setHeader('Cache-Control', 'no-store');
      response.setHeader('X-Content-Type-Options', 'nosniff');
      next();
    })
    .get('/health', async (_request, response) => {
      await services.db.execute(sql`select 1`);
      response.json({ status: 'ok', version, time: toIso(services.now()) });
    })
    .use(compression())
    .use(keepDatabaseFloor(services.settings))
    .use(express.json({ limit: limits.jsonBytes }))
    .use(authRoutes(services))
    .use(accountRoutes(services))
    .use(linkRoutes(services))
    .use(recordRoutes(services))
    .use(() => {
      throw new Refusal('not_found');
    })
    .use(answerFailure(services.log));
