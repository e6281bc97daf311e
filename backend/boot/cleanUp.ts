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

export const startCleanUp = (services: Services) => {
  let running: Promise<void> | null = null;
  const run = () => {
    running ??= cleanUp(services)
      .catch((error: unknown) => {
        services.log.error('The clean-up will try again', error);
      })
      .finally(() => (running = null));
  };
  run();
  const timer = setInterval(run, INTERVAL).unref();
  return {
    async stop() {
      clearInterval(timer);
      await running;
    },
  };
};
