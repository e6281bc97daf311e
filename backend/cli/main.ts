import { existsSync } from 'node:fs';
import { program } from 'commander';
import { readSettings } from '../config/settings';
import { version } from '../config/version';
import { explainFailure } from './explainFailure';
import { printResetLink } from './printResetLink';
import { serve } from './serve';

const settings = () => {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings(process.env);
};

program
  .name('work-photo-organizer')
  .description('Job-site photos on your own server, shared by link.')
  .version(version)
  .addHelpText(
    'after',
    `
Settings come from the environment, or from .env in the current folder:
  PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL, TRUST_PROXY,
  SMTP_URL, MAIL_FROM, ALLOW_SIGNUP`,
  )
  .action(() => serve(settings()));

program
  .command('reset-link')
  .description('print a link that lets someone choose a new password')
  .argument('<email>', "the account's email address")
  .action((email: string) => printResetLink(settings(), email));

try {
  await program.parseAsync();
} catch (error) {
  process.stderr.write(`${explainFailure(error)}\n`);
  process.exitCode = 1;
}
