import { StartFailure } from '../config/StartFailure';
import { rootCause } from '../db/rootCause';

/** One line for the operator, in place of a stack. */
export const explainFailure = (error: unknown) => {
  if (error instanceof StartFailure) return error.message;
  const { code, path, message } = rootCause(error);
  switch (code) {
    case 'EACCES':
    case 'EPERM':
    case 'EROFS':
      return `Cannot use ${path}: it is read-only, or belongs to another user.`;
    case 'EEXIST':
    case 'ENOTDIR':
      return `Cannot use ${path}: a file is in the way of that folder.`;
    case 'ENOSPC':
    case 'EDQUOT':
      return 'The disk is full. Free some space and try again.';
    default:
      return `Stopped by an error: ${message}`;
  }
};
