import { Refusal } from '@work-photos/shared/errors';
import { ZodError } from 'zod';
import { rootCause } from '../db/rootCause';

const fromZod = ({ issues: [issue] }: ZodError) =>
  new Refusal(
    'invalid_input',
    issue?.path.length
      ? `${issue.path.join('.')}: ${issue.message}`
      : issue?.message,
  );

/** Express and its body parsers mark the caller's mistakes with a status. */
const fromExpress = (error: Error) => {
  const status = 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 404) return new Refusal('not_found');
  if (!(status >= 400 && status < 500)) return null;
  return error instanceof SyntaxError
    ? new Refusal('invalid_input', 'The body is not valid JSON')
    : new Refusal('invalid_input');
};

// Socket errors, and PostgreSQL's codes for a lost connection, too many, and a shutdown.
const unreachableCode =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08...|53300|57P0.)$/;
// The pg driver gives these no code.
const unreachableMessage =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

export const toRefusal = (error: unknown) => {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return fromZod(error);
  const mistake = error instanceof Error && fromExpress(error);
  if (mistake) return mistake;
  const { code = '', message } = rootCause(error);
  if (/^(ENOSPC|EDQUOT|53100)$/.test(code)) return new Refusal('disk_full');
  return unreachableCode.test(code) || unreachableMessage.test(message)
    ? new Refusal('database_unavailable')
    : new Refusal('server_error');
};
