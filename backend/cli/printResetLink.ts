import { emailField } from '@work-photos/shared/schemas/account';
import { resetPath } from '../auth/passwordReset';
import { requireInstallFile, secretOf } from '../boot/installFile';
import { serverAddresses } from '../boot/serverAddresses';
import type { Settings } from '../config/settings';
import { StartFailure } from '../config/StartFailure';
import { say } from './say';

export const printResetLink = (settings: Settings, typedEmail: string) => {
  const { data: email } = emailField.safeParse(typedEmail);
  if (!email) throw new StartFailure('That is not an email address.');
  const secret = secretOf(requireInstallFile(settings.dataDir));
  const { local, network } = serverAddresses(settings.host, settings.port);
  const origin = settings.publicUrl ?? network[0] ?? local;
  say(
    `This link sets a new password for ${email}, once, within an hour.`,
    'If it opens as expired, no account has that address: check the spelling.',
    `${origin}${resetPath(secret, email, Date.now())}`,
  );
};
