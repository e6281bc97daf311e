import { createHmac, timingSafeEqual } from 'node:crypto';

/** 32 URL-safe characters. The purpose keeps a signature from being used for anything else. */
export const sign = (secret: Buffer, purpose: string, text: string) =>
  createHmac('sha256', secret)
    .update(`${purpose}\n${text}`)
    .digest('base64url')
    .slice(0, 32);

export const isSigned = (
  secret: Buffer,
  purpose: string,
  text: string,
  signature: string,
) => {
  const expected = Buffer.from(sign(secret, purpose, text));
  const given = Buffer.from(signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
};
