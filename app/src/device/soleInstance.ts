/** A phone runs one copy of the app, and its background task shares that copy's engine. */
export const claimInstance = async (_onLost: () => Promise<void>) => {};
