import type { Response } from 'express';
import type { Services } from '../boot/services';
import { mediaPasses } from '../photos/mediaPasses';
import { idInPath } from './parameters';
import { signedIn } from './requireSignIn';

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
