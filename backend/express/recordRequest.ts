import { photoSizes } from '@work-photos/shared/protocol';
import { idField } from '@work-photos/shared/schemas/fields';
import type { Response } from 'express';
import { z } from 'zod';
import type { Services } from '../boot/services';
import { mediaPasses } from '../photos/mediaPasses';
import { signedIn } from './requireSignIn';

export const idInPath = z.object({ id: idField });
export const versionInPath = idInPath.extend({ versionId: idField });
export const sizeInPath = idInPath.extend({ size: z.enum(photoSizes) });
export const passInQuery = z.object({ pass: z.string().default('') });

/** Who is asking, and the passes that the reply's photo addresses carry. */
export const caller = (services: Services, response: Response) => {
  const { userId, signInId } = signedIn(response);
  return { ownerId: userId, passes: mediaPasses(services, signInId) };
};

/** The caller, and the id of the record that the path names. */
export const recordRequest = (services: Services, response: Response) => ({
  ...caller(services, response),
  ...idInPath.parse(response.req.params),
});
