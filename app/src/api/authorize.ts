import { tokenPair, type TokenPair } from '@work-photos/shared/schemas/account';
import type { Connection } from './Connection';
import type { Call } from './exchange';
import { ServerRefusal, SignedOutError } from './failures';

export type Send = <Reply>(call: Call<Reply>) => Promise<Reply>;

export interface TokenKeeper {
  tokens(): TokenPair;
  /** Must settle before the new tokens are used, or a kill could leave only a spent one. */
  keep(tokens: TokenPair): Promise<void>;
  onRefused(): void;
}

const isUnauthorized = (error: unknown) =>
  error instanceof ServerRefusal && error.status === 401;

/** Sends calls with the access token. Any number of 401s at once cause one refresh. */
export const authorize = (
  connection: Connection,
  keeper: TokenKeeper,
): Send => {
  let refreshing: Promise<void> | null = null;
  let refused = false;

  const refresh = async () => {
    const body = { refreshToken: keeper.tokens().refreshToken };
    try {
      await keeper.keep(
        await connection.send({
          method: 'POST',
          path: '/auth/refresh',
          body,
          reply: tokenPair,
        }),
      );
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      refused = true;
      keeper.onRefused();
    }
  };

  const sendWithToken: Send = (call) =>
    refused
      ? Promise.reject(new SignedOutError())
      : connection.send({ ...call, accessToken: keeper.tokens().accessToken });

  return async (call) => {
    const tokensUsed = keeper.tokens();
    try {
      return await sendWithToken(call);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (tokensUsed === keeper.tokens() && !refused)
        refreshing ??= refresh().finally(() => (refreshing = null));
      await refreshing;
      return sendWithToken(call);
    }
  };
};
