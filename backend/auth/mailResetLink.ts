import { SECOND } from '@work-photos/shared/durations';
import { eq } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { users } from '../db/models/users';
import { resetPath } from './passwordReset';

// A stop waits for mail under way, and nodemailer would bear ten minutes of silence.
const MAIL_PATIENCE = 30 * SECOND;

/** Sends nothing when no account has the address. */
export const mailResetLink = async (
  { db, settings, secret, now }: Services,
  email: string,
) => {
  if (!(await db.$count(users, eq(users.email, email)))) return;
  const { createTransport } = await import('nodemailer');
  await createTransport({
    url: settings.smtpUrl,
    connectionTimeout: MAIL_PATIENCE,
    socketTimeout: MAIL_PATIENCE,
  }).sendMail({
    from: settings.mailFrom,
    to: { name: '', address: email },
    subject: 'Reset your Work Photo Organizer password',
    text: [
      'Open this link to choose a new password. It works once, within an hour.',
      `${settings.publicUrl}${resetPath(secret, email, now())}`,
      'If you did not ask for it, do nothing: your password stays as it is.',
    ].join('\n\n'),
  });
};
