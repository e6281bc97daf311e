import { Refusal } from '@work-photos/shared/errors';
import type { RequestHandler } from 'express';
import { DATABASE_FLOOR_BYTES, freeBytes } from '../boot/freeBytes';
import type { Settings } from '../config/settings';

// Someone must still be able to sign in, revoke a link and delete.
const alwaysTaken = /^\/auth\/(login|refresh|logout)$|\/revoke$|^\/geocode$/;

export const keepDatabaseFloor =
  ({ databaseUrl, dataDir }: Settings): RequestHandler =>
  ({ method, path }, _response, next) => {
    const adds = /^(POST|PATCH)$/.test(method) && !alwaysTaken.test(path);
    if (adds && !databaseUrl && freeBytes(dataDir) < DATABASE_FLOOR_BYTES) {
      throw new Refusal('disk_full');
    }
    next();
  };
