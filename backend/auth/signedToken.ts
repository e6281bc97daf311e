import type { Services } from '../boot/services';
import { isSigned, sign } from './signature';

/** A subject (URL-safe, with no dot) and a whole number, readable by anyone and made only by us. */
export const signedToken = (
  secret: Buffer,
  purpose: string,
  subject: string,
  number: number,
) => {
  const text = `${subject}.${Math.floor(number)}`;
  return `${text}.${sign(secret, purpose, text)}`;
};

export const readSignedToken = (
  secret: Buffer,
  purpose: string,
  token: string,
) => {
  const [subject = '', number = '', ...signature] = token.split('.');
  return isSigned(secret, purpose, `${subject}.${number}`, signature.join('.'))
    ? { subject, number: Number(number) }
    : null;
};

/** For a token whose number is its expiry. Null if it is forged or has expired. */
export const unexpiredSubject = (
  { secret, now }: Services,
  purpose: string,
  token: string,
) => {
  const claim = readSignedToken(secret, purpose, token);
  return claim && claim.number > now() ? claim.subject : null;
};
