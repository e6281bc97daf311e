import { Refusal } from '@work-photos/shared/errors';

const hasCode = (error: unknown, ...codes: string[]) =>
  error instanceof Error &&
  'code' in error &&
  codes.includes(String(error.code));

export const nullIfMissing = <Result>(operation: Promise<Result>) =>
  operation.catch((error: unknown) => {
    if (hasCode(error, 'ENOENT')) return null;
    throw error;
  });

export const refuseIfFull = (error: unknown): never => {
  throw hasCode(error, 'ENOSPC', 'EDQUOT') ? new Refusal('disk_full') : error;
};
