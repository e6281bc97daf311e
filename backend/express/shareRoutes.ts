import { Refusal } from '@work-photos/shared/errors';
import compression from 'compression';
import express, { Router, type ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';
import {
  assetsFolder,
  renderTroublePage,
  renderUnavailablePage,
} from '../../frontend/src/render';
import type { Services } from '../boot/services';
import { TOKEN_PATTERN } from '../links/token';
import { sendPage } from './sendPage';
import { shareDownloads } from './shareDownloads';
import { sharePage } from './sharePage';

// Chat and mail apps leave a full stop, a bracket or a tracking tag after the token.
const pagePath = new RegExp(`^/s/${TOKEN_PATTERN}(?:$|[^0-9A-Za-z])`);
const publicPaths = ['/s', '/shared'];

/** A recipient always gets a page, and the same one whatever is wrong with the address. */
const explainFailure =
  ({ log }: Services): ErrorRequestHandler =>
  (error: unknown, _request, response, _next) => {
    if (response.destroyed) return;
    const unavailable = [Refusal, ZodError, URIError].some(
      (kind) => error instanceof kind,
    );
    if (!unavailable) log.error('Could not serve a link', error);
    if (response.headersSent) return void response.destroy();
    response.removeHeader('Content-Length');
    response.removeHeader('Content-Disposition');
    if (unavailable) sendPage(response, renderUnavailablePage(), 410);
    else sendPage(response, renderTroublePage(), 503);
  };

/** What a link's recipient reaches, with no account. */
export const shareRoutes = (services: Services) =>
  Router()
    .use(shareDownloads(services))
    .get(pagePath, compression(), sharePage(services))
    .use(
      '/assets',
      compression(),
      express.static(assetsFolder, { immutable: true, maxAge: '1y' }),
    )
    // Browsers ask for this when they show a photo by itself.
    .get(
      '/favicon.ico',
      (_request, response) => void response.status(204).end(),
    )
    .use(publicPaths, () => {
      throw new Refusal('link_unavailable');
    })
    .use(publicPaths, explainFailure(services));
