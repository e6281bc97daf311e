import { customAlphabet } from 'nanoid';

/** 190 random bits, in only letters and digits: carriers and chat apps break other characters. */
export const newToken = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  32,
);

export const TOKEN_PATTERN = '(?<token>[0-9A-Za-z]{32})';
