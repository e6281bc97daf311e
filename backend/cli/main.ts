import { existsSync } from 'node:fs';
import { program } from 'commander';
import { backUp } from '../backup/backUp';
import { restore } from '../backup/restore';
import { readSettings } from '../config/settings';
import { version } from '../config/version';
import { explainFailure } from './explainFailure';
import { printResetLink } from './printResetLink';
import { progressBar } from './progressBar';
import { say, warn } from './say';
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
  .command('backup')
  .description('copy records, photos and secret; stop the server first')
  .argument('<folder>', 'a new or empty folder')
  .action(async (folder: string) => {
    const { missingPhotos } = await backUp(settings(), folder, progressBar());
    say(`Backed up to ${folder}. Keep it private: it opens every account.`);
    if (missingPhotos) {
      warn(`Photos with no file in the data folder: ${missingPhotos}.`);
    }
  });

program
  .command('restore')
  .description('fill an empty DATA_DIR and database from a backup')
  .argument('<folder>', 'a folder that backup wrote')
  .action(async (folder: string) => {
    const damaged = await restore(settings(), folder, progressBar());
    say('Restored. Start the server with the same settings.');
    for (const file of damaged)
      warn(`${file} is missing or damaged in the backup.`);
  });

program
  .command('reset-link')
  .description('print a link that lets someone choose a new password')
  .argument('<email>', "the account's email address")
  .action((email: string) => printResetLink(settings(), email));

try {
  await program.parseAsync();
} catch (error) {
  warn(explainFailure(error));
}
