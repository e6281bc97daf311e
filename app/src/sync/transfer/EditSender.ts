import {
  stampAfter,
  type Stamped,
} from '@work-photos/shared/rules/lastWriteWins';
import {
  isPause,
  messageOf,
  refusalCode,
  ServerRefusal,
} from '../../api/failures';
import type { RecordCalls } from '../../api/recordCalls';
import { bestEffort } from '../bestEffort';
import type { Edit } from '../records/edits';
import type { Records } from '../records/openRecords';
import { acceptDeletion } from '../rescue/deletedSession';
import { recreateSession } from '../rescue/recreateSession';
import { deliverEdit } from './deliverEdit';
import { RetryTimers } from './RetryTimers';

/** The server understood the edit and will never take it as it is. */
const isFinal = (error: unknown) =>
  error instanceof ServerRefusal &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);

/** Sends the outbox in order. A session whose edit fails waits alone, and the others go on. */
export class EditSender {
  private readonly timers: RetryTimers;
  private readonly attempts = new Map<string, number>();

  constructor(
    private readonly records: Records,
    private readonly api: RecordCalls,
    onDue: () => void,
  ) {
    this.timers = new RetryTimers(records.device.clock, onDue);
  }

  /** Rejects when the device is offline or signed out. */
  async sendAll() {
    for (let edit = this.next(); edit; edit = this.next())
      await this.send(edit);
  }

  endWaits() {
    this.timers.clearAll();
  }

  next() {
    const { outbox, deleted, pending } = this.records;
    const uncreated = outbox.uncreatedSessionIds();
    return outbox.all().find(({ sessionId, change, refusal }) => {
      if (
        refusal !== null ||
        deleted.has(sessionId) ||
        this.timers.isWaiting(sessionId)
      )
        return false;
      if (uncreated.has(sessionId)) return change.kind === 'create';
      return change.kind !== 'caption' || !pending.get(change.photoId);
    });
  }

  private async send(unsent: Edit) {
    const { outbox, install, activity, topics, cache } = this.records;
    const { sessionId } = unsent;
    const sequence = unsent.sequence ?? install.nextSequence();
    const edit = { ...unsent, sequence };
    activity.sendingEditId = edit.id;
    try {
      // A full device must not keep an edit from the server, the one safe place left.
      await bestEffort(outbox.put(edit));
      const standing = await deliverEdit(
        this.records,
        this.api,
        edit,
        sequence,
      );
      await bestEffort(cache.save());
      if (standing) await this.keepSuccessorLater(edit, standing);
      await bestEffort(outbox.remove([edit]));
      this.attempts.delete(sessionId);
      activity.editFailures.delete(sessionId);
    } catch (error) {
      if (isPause(error)) throw error;
      await bestEffort(this.handleFailure(edit, error));
    } finally {
      activity.sendingEditId = null;
      topics.touch(`session:${sessionId}`);
    }
  }

  /** The server may have restamped the edit, and what was typed after it must still be later. */
  private async keepSuccessorLater(
    { sessionId, change }: Edit,
    standing: Stamped,
  ) {
    const successor = this.records.outbox.lastLike(sessionId, change);
    if (
      !successor ||
      successor.sequence !== null ||
      !('updatedAt' in successor.change)
    )
      return;
    if (!('value' in change) || change.value !== standing.value) return;
    const updatedAt = stampAfter(
      Date.parse(successor.change.updatedAt),
      standing.updatedAt,
    );
    await bestEffort(
      this.records.outbox.put({
        ...successor,
        change: { ...successor.change, updatedAt },
      }),
    );
  }

  private async handleFailure(edit: Edit, error: unknown) {
    const { outbox, activity } = this.records;
    const { sessionId, change } = edit;
    const code = refusalCode(error);
    if (!outbox.get(edit.id)) return;
    if (code === 'session_deleted')
      return acceptDeletion(this.records, sessionId);
    if (code === 'session_not_found' && change.kind !== 'create')
      return recreateSession(this.records, sessionId);
    if (code === 'photo_deleted' || code === 'photo_not_found')
      return outbox.remove([edit]);

    activity.editFailures.set(sessionId, messageOf(error));
    if (isFinal(error)) {
      const superseded =
        (outbox.lastLike(sessionId, change)?.id ?? 0) > edit.id;
      return superseded
        ? outbox.remove([edit])
        : outbox.put({ ...edit, refusal: messageOf(error) });
    }
    const attempts = (this.attempts.get(sessionId) ?? 0) + 1;
    this.attempts.set(sessionId, attempts);
    this.timers.wait(sessionId, attempts);
  }
}
