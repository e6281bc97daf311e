import { BySession } from '../storage/BySession';
import type { Shelf } from '../storage/Shelf';
import type { Topics } from '../Topics';
import { foldName, type Change, type ChangeOf, type Edit } from './edits';

/** Every edit that the server has not confirmed, in the order made. */
export class Outbox extends BySession<number, Edit> {
  /** Edits whose latest form is not yet on the disk. */
  readonly unwritten = new Map<number, 'saving' | 'unsaved'>();
  private lastId = 0;

  constructor(
    private readonly shelf: Shelf<Edit>,
    private readonly topics: Topics,
  ) {
    super();
  }

  async load() {
    for (const edit of (await this.shelf.readAll()).sort(
      (a, b) => a.id - b.id,
    )) {
      this.set(edit.id, edit);
      this.lastId = edit.id;
    }
  }

  changes<Kind extends Change['kind']>(sessionId: string, kind: Kind) {
    return this.inSession(sessionId)
      .map((edit) => edit.change)
      .filter((change): change is ChangeOf<Kind> => change.kind === kind);
  }

  latest<Kind extends Change['kind']>(
    sessionId: string,
    kind: Kind,
  ): ChangeOf<Kind> | undefined {
    return this.changes(sessionId, kind).pop();
  }

  latestCaption(sessionId: string, photoId: string) {
    return this.changes(sessionId, 'caption')
      .filter((change) => change.photoId === photoId)
      .pop();
  }

  /** Sessions whose creation the server has not confirmed. Their photos and other edits wait for it. */
  uncreatedSessionIds() {
    return new Set(
      this.all()
        .filter(({ change }) => change.kind === 'create')
        .map((edit) => edit.sessionId),
    );
  }

  /** The newest edit of the same field as `change`. */
  lastLike(sessionId: string, change: Change) {
    const name = foldName(change);
    return name
      ? this.inSession(sessionId)
          .filter((edit) => foldName(edit.change) === name)
          .pop()
      : undefined;
  }

  /** Shows at once, and resolves once it is on the disk. */
  add(sessionId: string, change: Change) {
    const earlier = this.lastLike(sessionId, change);
    const foldsIn =
      earlier && (earlier.sequence === null || earlier.refusal !== null);
    return this.put({
      id: foldsIn ? earlier.id : ++this.lastId,
      sessionId,
      sequence: null,
      refusal: null,
      change,
    });
  }

  async put(edit: Edit) {
    this.set(edit.id, edit);
    this.unwritten.set(edit.id, 'saving');
    this.announce(edit);
    try {
      await this.shelf.save(edit.id, edit);
      if (this.get(edit.id) === edit) this.unwritten.delete(edit.id);
    } catch {
      if (this.get(edit.id) === edit) this.unwritten.set(edit.id, 'unsaved');
      throw new Error('This could not be saved on the device. Free some space');
    } finally {
      this.topics.touch(`session:${edit.sessionId}`);
    }
  }

  /** Tries again the writes that failed. */
  async rewrite() {
    for (const [id, state] of [...this.unwritten]) {
      const edit = this.get(id);
      if (edit && state === 'unsaved') await this.put(edit);
    }
  }

  async remove(edits: Edit[]) {
    for (const edit of edits) {
      this.delete(edit.id);
      this.unwritten.delete(edit.id);
      this.announce(edit);
    }
    await Promise.all(edits.map((edit) => this.shelf.erase(edit.id)));
  }

  private announce({ sessionId, change: { kind } }: Edit) {
    this.topics.touch('outbox', `session:${sessionId}`);
    if (kind === 'create' || kind === 'endedAt') this.topics.touch('timeline');
    else if (kind === 'caption' || kind === 'deletePhoto')
      this.topics.touch(`photos:${sessionId}`);
    else this.topics.touch(kind === 'keepLocalCopy' ? 'account' : 'text');
  }
}
