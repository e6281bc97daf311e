import { Refusal } from '@work-photos/shared/errors';
import type { RequestHandler } from 'express';
import { databaseDiskIsFull } from '../boot/freeBytes';
import type { Settings } from '../config/settings';

// Someone must still be able to sign in, revoke a link and delete.
const alwaysTaken = /^\/auth\/(login|refresh|logout)$|\/revoke$|^\/geocode$/;

export const keepDatabaseFloor =
  (settings: Settings): RequestHandler =>
  ({ method, path }, _response, next) => {
    const adds = /^(POST|PATCH)$/.test(method) && !alwaysTaken.test(path);
    if (adds && databaseDiskIsFull(settings)) {
      throw new Refusal('disk_full');
    }
    next();
  };
