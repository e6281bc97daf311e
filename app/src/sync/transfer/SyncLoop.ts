import { SECOND } from '@work-photos/shared/durations';
import type { Connection } from '../../api/Connection';
import { isPause, messageOf, OfflineError } from '../../api/failures';
import type { RecordCalls } from '../../api/recordCalls';
import { bestEffort } from '../bestEffort';
import { isListCurrent } from '../reading/isListCurrent';
import type { Records } from '../records/openRecords';
import { EditSender } from './EditSender';
import { pullChanges } from './pullChanges';
import { pullPhotoList } from './pullPhotoList';

const WATCHING_INTERVAL = 2.5 * SECOND;
const IDLE_INTERVAL = 30 * SECOND;
const TYPING_PAUSE = 0.6 * SECOND;

/** Sends edits and then pulls, one pass at a time, so that a pull never races an edit's reply. */
export class SyncLoop {
  readonly sender: EditSender;
  /** Sessions with kept copies that changed on the server, where a photo may have been deleted. */
  private readonly copiesToCheck = new Set<string>();
  private running: Promise<void> | null = null;
  private again = false;
  private stopped = false;
  private cancelTimer = () => {};

  constructor(
    private readonly records: Records,
    private readonly api: RecordCalls,
    private readonly connection: Connection,
    private readonly onCaughtUp: () => Promise<void>,
  ) {
    this.sender = new EditSender(records, api, () => void this.run());
  }

  /** Resolves after a pass that began after this call. Never rejects. */
  run() {
    this.again = true;
    this.running ??= Promise.resolve().then(() => this.repeatPasses());
    return this.running;
  }

  runAfterTyping() {
    this.runIn(TYPING_PAUSE);
  }

  async stop() {
    this.stopped = true;
    this.cancelTimer();
    await this.running;
    this.sender.endWaits();
  }

  private runIn(delayMs: number) {
    this.cancelTimer();
    if (!this.stopped)
      this.cancelTimer = this.records.device.clock.after(
        delayMs,
        () => void this.run(),
      );
  }

  private async repeatPasses() {
    const { activity, topics, outbox, photoLists, device } = this.records;
    while (this.again && !this.stopped) {
      this.again = false;
      await bestEffort(outbox.rewrite());
      if (!this.connection.online) continue;
      try {
        await this.pass();
        activity.pullError = null;
      } catch (error) {
        activity.pullError = isPause(error) ? null : messageOf(error);
        // A call that was cut while the app was suspended has not been tried yet.
        if (error instanceof OfflineError) this.again = true;
      }
      topics.touch('status');
    }
    this.running = null;
    if (device.foreground.get())
      this.runIn(
        photoLists.watchers.size > 0 ? WATCHING_INTERVAL : IDLE_INTERVAL,
      );
  }

  private async pass() {
    const { saved } = this.records;
    await this.sender.sendAll();
    const { more, sessionIds } = await pullChanges(this.records, this.api);
    await bestEffort(saved.load());
    for (const id of sessionIds)
      if (saved.inSession(id).length > 0) this.copiesToCheck.add(id);
    if (!more) await this.onCaughtUp();
    await this.pullPhotoLists();
    if (more || this.sender.next() || this.copiesToCheck.size > 0)
      this.again = true;
  }

  private async pullPhotoLists() {
    const { photoLists } = this.records;
    // A few at a time, so that a long check holds up no edit.
    const checks = [...this.copiesToCheck].slice(0, 10);
    for (const sessionId of new Set([
      ...photoLists.watchers.keys(),
      ...photoLists.sessionIds(),
      ...checks,
    ])) {
      if (!isListCurrent(this.records, sessionId))
        await pullPhotoList(this.records, this.api, sessionId);
      this.copiesToCheck.delete(sessionId);
    }
  }
}
