import { join } from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import helmet from 'helmet';
import { builtFolder } from '../config/builtFolder';

const hashedName = /[.-][0-9a-f]{32}[.@]/;

const securityHeaders = helmet({
  // A server on a LAN has no HTTPS: nothing here may demand it.
  strictTransportSecurity: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'blob:'],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

export const browserAppRoutes = () => {
  const files = serveCompressed(join(builtFolder, 'app'), {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          hashedName.test(path)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    },
  });
  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .get('/app/service-worker.js', (_request, response, next) => {
      response.setHeader('Service-Worker-Allowed', '/app');
      next();
    })
    .use('/app', securityHeaders, files)
    .use('/app', (request, response, next) => {
      // A missing file stays a 404; any other path is one of the app's screens.
      if (/\.\w+$/.test(request.path)) return next();
      request.url = '/index.html';
      files(request, response, next);
    });
};
