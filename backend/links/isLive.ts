import { toIso } from '@work-photos/shared/durations';
import { sql, type Placeholder } from 'drizzle-orm';
import { linkPhotos, links } from '../db/models/links';
import { users } from '../db/models/users';

/**
 * The one definition of a link that still opens. A deleted session takes its
 * links with it, and a link whose photos are all deleted has nothing to show.
 */
export const isLive = (now: number | Placeholder) => sql`(
  not ${links.revoked}
  and (${links.expiresAt} is null or ${links.expiresAt} > ${typeof now === 'number' ? toIso(now) : now})
  and (select ${users.deletionRequestedAt} is null from ${users} where ${users.id} = ${links.ownerId})
  and (select true from ${linkPhotos} where ${linkPhotos.linkId} = ${links.id} limit 1)
)`;
