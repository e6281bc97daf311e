import { z } from 'zod';
import type { Shelf } from '../storage/Shelf';
import type { Topics } from '../Topics';
import { sessionOrigin, type SessionOrigin } from './edits';

export const strandedRecord = z.object({
  sessionId: z.string(),
  origin: sessionOrigin.nullable(),
  /** Chosen before a move begins, so that a move that is cut short carries on into the same session. */
  movedTo: z.string().nullable(),
});
type StrandedRecord = z.infer<typeof strandedRecord>;

/** Sessions known to be deleted. Only those with unsent work, the stranded ones, are stored. */
export class DeletedSessions {
  readonly stranded = new Map<string, StrandedRecord>();
  /** Held in memory for a shot or a keystroke that comes just after the deletion. */
  private readonly origins = new Map<string, SessionOrigin | null>();

  constructor(
    private readonly shelf: Shelf<StrandedRecord>,
    private readonly topics: Topics,
  ) {}

  async load() {
    for (const record of await this.shelf.readAll()) {
      this.stranded.set(record.sessionId, record);
      this.origins.set(record.sessionId, record.origin);
    }
  }

  has(sessionId: string) {
    return this.origins.has(sessionId);
  }

  add(sessionId: string, origin: SessionOrigin | null) {
    if (this.has(sessionId)) return;
    this.origins.set(sessionId, origin);
    this.topics.touch('timeline', `session:${sessionId}`);
  }

  async strand(
    sessionId: string,
    movedTo = this.stranded.get(sessionId)?.movedTo ?? null,
  ) {
    const record = {
      sessionId,
      origin: this.origins.get(sessionId) ?? null,
      movedTo,
    };
    this.stranded.set(sessionId, record);
    this.topics.touch('stranded');
    await this.shelf.save(sessionId, record);
  }

  async release(sessionId: string) {
    if (!this.stranded.delete(sessionId)) return;
    this.topics.touch('stranded');
    await this.shelf.erase(sessionId);
  }
}
