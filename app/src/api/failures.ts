/** The server is out of reach. A normal state: unsent work waits, and uses no attempt. */
export class OfflineError extends Error {
  constructor(message = "You're offline — this needs a connection") {
    super(message);
  }
}

/** Our own server answered with an error. */
export class ServerRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** A call got no answer from our server: it stalled, it was cut, or something else answered. */
export class TransferError extends Error {
  constructor(
    message: string,
    readonly stalled = false,
  ) {
    super(message);
  }
}

export class SignedOutError extends Error {
  constructor() {
    super('You were signed out. Sign in to continue');
  }
}

/** Says nothing against the work, which waits for a connection or a sign-in. */
export const isPause = (error: unknown) =>
  error instanceof OfflineError || error instanceof SignedOutError;

/** The server may have done what was asked, or may never have heard of it. */
export const isUnanswered = (error: unknown) =>
  error instanceof OfflineError || error instanceof TransferError;

export const refusalCode = (error: unknown) =>
  error instanceof ServerRefusal ? error.code : null;

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);
