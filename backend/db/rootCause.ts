/** The error beneath Drizzle's, whose own message repeats the query's values. */
export const rootCause = (error: unknown): NodeJS.ErrnoException => {
  if (!(error instanceof Error)) return new Error(String(error));
  const inner: unknown =
    error instanceof AggregateError ? error.errors[0] : error.cause;
  return inner instanceof Error ? rootCause(inner) : error;
};
