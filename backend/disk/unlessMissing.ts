/** For `.catch`: null when there is no such file or folder. */
export const unlessMissing = (error: NodeJS.ErrnoException) => {
  if (error.code === 'ENOENT') return null;
  throw error;
};
