/** For a step whose failure loses nothing, because a later pass or launch repeats it. */
export const bestEffort = (step: Promise<unknown>) =>
  step.then(
    () => undefined,
    () => undefined,
  );
