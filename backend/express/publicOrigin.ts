import type { Request } from 'express';
import type { Services } from '../boot/services';

/** What a share link begins with. */
export const publicOrigin = ({ settings }: Services, request: Request) =>
  settings.publicUrl ?? `${request.protocol}://${request.host}`;
