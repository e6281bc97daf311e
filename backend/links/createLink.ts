import { randomUUID } from 'node:crypto';
import { DAY } from '@work-photos/shared/durations';
import { Refusal } from '@work-photos/shared/errors';
import type { NewLink } from '@work-photos/shared/schemas/link';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { writeAccount } from '../changes/writeAccount';
import type { Database } from '../db/database';
import { linkPhotos, links } from '../db/models/links';
import { photos } from '../db/models/photos';
import { ownedSession } from '../sessions/ownedSession';
import { newToken } from './token';

/** Fixes what the link holds, so that a photo taken later never reaches its recipient. */
const holdPhotos = async (tx: Database, linkId: string, request: NewLink) => {
  const chosenIds = request.scope === 'photos' && new Set(request.photoIds);
  const chosen = and(
    eq(photos.sessionId, request.sessionId),
    chosenIds ? inArray(photos.id, [...chosenIds]) : undefined,
  );
  const [found] = await tx.select({ n: count() }).from(photos).where(chosen);
  if (chosenIds && found?.n !== chosenIds.size)
    throw new Refusal(
      'photo_not_found',
      'A chosen photo is not in this session. It may have been deleted',
    );
  if (!found?.n) throw new Refusal('nothing_to_share');

  await tx.insert(linkPhotos).select(
    tx
      .select({
        linkId: sql`${linkId}::uuid`.as('link_id'),
        photoId: photos.id,
        position:
          sql`row_number() over (order by ${photos.takenAt}, ${photos.id})`.as(
            'position',
          ),
      })
      .from(photos)
      .where(chosen),
  );
};

/** A repeat of an id changes nothing, and gives the link that it made. */
export const createLink = (
  services: Services,
  ownerId: string,
  request: NewLink,
) =>
  writeAccount(services, ownerId, async (tx) => {
    const { id = randomUUID(), scope, sessionId, expiresInDays } = request;
    await ownedSession(tx, ownerId, sessionId);
    const now = services.now();
    const [made] = await tx
      .insert(links)
      .values({
        id,
        token: newToken(),
        ownerId,
        sessionId,
        scope,
        createdAt: new Date(now),
        expiresAt: expiresInDays && new Date(now + expiresInDays * DAY),
      })
      .onConflictDoNothing({ target: links.id })
      .returning({ id: links.id });
    if (made) await holdPhotos(tx, id, request);
    return { id, isNew: Boolean(made) };
  });
