import { HOUR, MINUTE } from '@work-photos/shared/durations';
import { isNotNull } from 'drizzle-orm';
import { purgeAccount } from '../auth/purgeAccount';
import { users } from '../db/models/users';
import { removeJournalledFiles } from '../photos/removalJournal';
import type { Services } from './services';

const INTERVAL = 5 * MINUTE;

/** Finishes what a crash left undone. It never removes a file merely because no row names it. */
export const cleanUp = async (services: Services) => {
  await removeJournalledFiles(services);
  const leaving = await services.db
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletionRequestedAt));
  for (const { id } of leaving) await purgeAccount(services, id);
  await services.media.removeIdleStaging(HOUR);
};

/** Cleans up now and every few minutes. Returns the way to stop. */
export const scheduleCleanUp = (services: Services) => {
  let round: Promise<void> | null = null;
  const run = () => {
    round ??= services.running
      .track(cleanUp(services))
      .catch((error: unknown) => {
        services.log.error('The clean-up will try again', error);
      })
      .finally(() => (round = null));
  };
  run();
  const timer = setInterval(run, INTERVAL).unref();
  return () => clearInterval(timer);
};
