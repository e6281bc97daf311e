import { userSchema, type User } from '@work-photos/shared/schemas/account';
import {
  sessionSchema,
  type Session,
} from '@work-photos/shared/schemas/session';
import { z } from 'zod';
import { sameJson } from '../equality';
import { userKey } from '../storage/Install';
import type { OrderedWriter } from '../storage/OrderedWriter';
import { Shelf } from '../storage/Shelf';
import type { Topics } from '../Topics';

/** `stale` marks a record from before the server was restored from a backup. */
const cachedSession = sessionSchema
  .omit({ coverUrl: true })
  .extend({ stale: z.boolean() });
export type CachedSession = z.infer<typeof cachedSession>;

const feedPosition = z.object({
  cursor: z.string(),
  caughtUp: z.boolean(),
});
type FeedPosition = z.infer<typeof feedPosition>;

const summary = z.object({
  user: userSchema,
  position: feedPosition.nullable(),
  sessionCount: z.number(),
});

// Few enough files to read at launch, and small enough to rewrite one for each change.
const SHARDS = 64;
const shardOf = (sessionId: string) =>
  parseInt(sessionId.slice(0, 2), 16) % SHARDS;

/** Every session as the server last gave it, and how far this device has read the change feed. */
export class SessionCache {
  position: FeedPosition | null = null;
  private readonly shards = Array.from(
    { length: SHARDS },
    () => new Map<string, CachedSession>(),
  );
  private readonly changedShards = new Set<number>();
  private readonly shardShelf: Shelf<CachedSession[]>;
  private readonly summaryShelf: Shelf<z.infer<typeof summary>>;
  private savedSummary: unknown;
  private saving: Promise<void> = Promise.resolve();

  constructor(
    writer: OrderedWriter,
    public user: User,
    private readonly topics: Topics,
  ) {
    this.shardShelf = new Shelf(
      writer,
      userKey(user.id, 'sessions'),
      z.array(cachedSession),
    );
    this.summaryShelf = new Shelf(writer, userKey(user.id, 'feed'), summary);
  }

  async load() {
    const [shards, stored] = await Promise.all([
      this.shardShelf.readAll(),
      this.summaryShelf.read('summary'),
    ]);
    const sessions = shards.flat();
    for (const session of sessions)
      this.shards[shardOf(session.id)]?.set(session.id, session);
    if (!stored) return;
    this.user = stored.user;
    // With a shard missing, the feed is read again from its beginning.
    const whole = sessions.length >= stored.sessionCount;
    this.position = stored.position && {
      ...stored.position,
      cursor: whole ? stored.position.cursor : '',
    };
  }

  get(sessionId: string) {
    return this.shards[shardOf(sessionId)]?.get(sessionId);
  }

  all() {
    return this.shards.flatMap((shard) => [...shard.values()]);
  }

  /** Replies can overtake each other, so an older revision is ignored. */
  put({ coverUrl, ...session }: Session) {
    const known = this.get(session.id);
    if (known && !known.stale && known.revision >= session.revision) return;
    this.change(session.id, { ...session, stale: false });
  }

  remove(sessionId: string) {
    if (this.get(sessionId)) this.change(sessionId, undefined);
  }

  markStale() {
    for (const session of this.all())
      this.change(session.id, { ...session, stale: true });
  }

  setUser(user: User) {
    this.user = user;
    this.topics.touch('account');
  }

  /** The feed position is written last, so it never runs ahead of the records. */
  save() {
    const write = () => this.writeChanges();
    this.saving = this.saving.then(write, write);
    return this.saving;
  }

  private async writeChanges() {
    const sessionCount = this.shards.reduce(
      (sum, shard) => sum + shard.size,
      0,
    );
    const current = { user: this.user, position: this.position, sessionCount };
    for (const index of [...this.changedShards]) {
      this.changedShards.delete(index);
      await this.shardShelf
        .save(index, [...(this.shards[index]?.values() ?? [])])
        .catch((error: unknown) => {
          this.changedShards.add(index);
          throw error;
        });
    }
    if (sameJson(current, this.savedSummary)) return;
    await this.summaryShelf.save('summary', current);
    this.savedSummary = current;
  }

  private change(sessionId: string, next: CachedSession | undefined) {
    const index = shardOf(sessionId);
    const known = this.get(sessionId);
    if (next) this.shards[index]?.set(sessionId, next);
    else this.shards[index]?.delete(sessionId);
    this.changedShards.add(index);

    this.topics.touch(`session:${sessionId}`, 'text');
    if (known?.photosRevision !== next?.photosRevision)
      this.topics.touch(`photos:${sessionId}`);
    if (
      known?.activatedAt !== next?.activatedAt ||
      known?.endedAt !== next?.endedAt
    )
      this.topics.touch('timeline');
  }
}
