import { Refusal } from '@work-photos/shared/errors';
import type { RequestHandler } from 'express';
import type { Settings } from '../config/settings';
import { databaseDiskIsFull } from '../disk/freeBytes';

// Someone must still be able to sign in, revoke a link and delete.
const alwaysTaken = /^\/auth\/(login|refresh|logout)$|\/revoke$|^\/geocode$/;

export const keepDatabaseFloor =
  (settings: Settings): RequestHandler =>
  async ({ method, path }, _response, next) => {
    const adds = /^(POST|PATCH)$/.test(method) && !alwaysTaken.test(path);
    if (adds && (await databaseDiskIsFull(settings))) {
      throw new Refusal('disk_full');
    }
    next();
  };
