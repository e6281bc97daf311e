import { resolve } from 'node:path';
import express from 'express';
import { z } from 'zod';
import { StartFailure } from './StartFailure';

const portRule = 'must be a number from 0 to 65535';

const toTrustProxy = (value: string) => {
  if (/^(true|false)$/i.test(value)) return value.toLowerCase() === 'true';
  return /^\d+$/.test(value) ? Number(value) : value;
};

const expressAccepts = (trustProxy: ReturnType<typeof toTrustProxy>) => {
  try {
    express().set('trust proxy', trustProxy);
    return true;
  } catch {
    return false;
  }
};

const environmentSchema = z
  .object({
    PORT: z.coerce
      .number(portRule)
      .int(portRule)
      .min(0, portRule)
      .max(65535, portRule)
      .default(4780),
    HOST: z.string().optional(),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(
        /^postgres(ql)?:\/\//,
        'must look like postgres://user:password@host/database',
      )
      .optional(),
    PUBLIC_URL: z
      .url({
        protocol: /^https?$/,
        abort: true,
        error: 'must look like https://photos.example.com',
      })
      .transform((value) => new URL(value))
      .refine((url) => url.href === `${url.origin}/`, 'cannot have a path')
      .optional(),
    TRUST_PROXY: z
      .string()
      .transform(toTrustProxy)
      .refine(
        expressAccepts,
        "must be a number of proxies, 'loopback' or a list of addresses",
      )
      .default(false),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: 'must look like smtps://user:password@mail.example.com',
      })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
    ALLOW_SIGNUP: z.stringbool('must be true or false').default(true),
  })
  .superRefine((values, context) => {
    if (!values.SMTP_URL) return;
    for (const name of ['PUBLIC_URL', 'MAIL_FROM'] as const) {
      if (!values[name]) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'is needed to send reset emails through SMTP_URL',
        });
      }
    }
  });

/** A blank value counts as unset. Values may hold passwords, so a failure never repeats them. */
export const readSettings = (
  environment: Record<string, string | undefined>,
) => {
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (error) {
    throw new StartFailure(
      error.issues
        .map(({ path, message }) => `The setting ${path.join()} ${message}.`)
        .join(' '),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    /** An origin, with no slash at its end. */
    publicUrl: data.PUBLIC_URL?.origin,
    trustProxy: data.TRUST_PROXY,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    allowSignup: data.ALLOW_SIGNUP,
  };
};

export type Settings = ReturnType<typeof readSettings>;
