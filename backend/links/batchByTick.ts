import DataLoader from 'dataloader';

/**
 * Answers all the requests of one turn of the event loop with one call. Nothing
 * is kept between turns, so every answer is read after its request arrived.
 */
export const batchByTick = <Key, Value>(
  answerAll: (keys: readonly Key[]) => Promise<Value[]>,
) => {
  const loader = new DataLoader(answerAll, {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  return (key: Key) => loader.load(key);
};
