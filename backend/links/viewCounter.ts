import { Refusal } from '@work-photos/shared/errors';
import { eq, sql } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { links } from '../db/models/links';
import { databaseDiskIsFull } from '../disk/freeBytes';
import { batchByTick } from './batchByTick';

/** Gives a function that counts one view. It neither waits nor throws, so it cannot break a page. */
export const viewCounter = ({ db, log, settings, running }: Services) => {
  const count = batchByTick(async (linkIds: readonly string[]) => {
    // A write to a full disk would stop the embedded database, and every link with it.
    if (await databaseDiskIsFull(settings)) throw new Refusal('disk_full');
    for (const linkId of new Set(linkIds)) {
      const views = linkIds.filter((id) => id === linkId).length;
      await db
        .update(links)
        .set({ viewCount: sql`${links.viewCount} + ${views}` })
        .where(eq(links.id, linkId));
    }
    return [...linkIds];
  });
  return (linkId: string) => {
    running
      .track(count(linkId))
      .catch((error) => log.warn('A view was not counted', error));
  };
};
