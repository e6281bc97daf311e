import {
  resetReply,
  signInReply,
  type EmailAndPassword,
} from '@work-photos/shared/schemas/account';
import { z } from 'zod';
import { exchange, type Server } from './exchange';
import { OfflineError, TransferError } from './failures';

/** The calls that need no access token. */
export const accountCalls = (server: Server) => {
  const post = async <Reply>(
    action: string,
    body: object,
    reply: z.ZodType<Reply>,
  ) => {
    try {
      return await exchange(server, {
        method: 'POST',
        path: `/auth/${action}`,
        body,
        reply,
      });
    } catch (error) {
      if (!(error instanceof TransferError)) throw error;
      throw new OfflineError(
        `Can't reach the server at ${server.url}. Check the address and your connection`,
      );
    }
  };
  return {
    signIn: (account: EmailAndPassword) => post('login', account, signInReply),
    signUp: (account: EmailAndPassword) => post('signup', account, signInReply),
    requestReset: (email: string) => post('reset', { email }, resetReply),
    signOut: (refreshToken: string) =>
      post('logout', { refreshToken }, z.unknown()),
  };
};
