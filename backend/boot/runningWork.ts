/** Work that can outlive its connection, such as a preview, or an upload whose sender has left. */
export const createRunningWork = () => {
  const unsettled = new Set<Promise<unknown>>();
  let stopping = false;
  return {
    /** Keeps the database open and the data folder locked until the work has settled. */
    track<Result>(work: Promise<Result>) {
      unsettled.add(work);
      return work.finally(() => unsettled.delete(work));
    },
    /** Work that can be done later asks this, so that it does not hold up a stop. */
    isStopping: () => stopping,
    async finish() {
      stopping = true;
      while (unsettled.size) await Promise.allSettled(unsettled);
    },
  };
};

export type RunningWork = ReturnType<typeof createRunningWork>;
