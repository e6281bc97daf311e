import { SECOND } from '@work-photos/shared/durations';
import type { Connection } from '../../api/Connection';
import { isPause, messageOf, OfflineError } from '../../api/failures';
import type { RecordCalls } from '../../api/recordCalls';
import { bestEffort } from '../bestEffort';
import type { Records } from '../records/openRecords';
import { EditSender } from './EditSender';
import { PhotoListPuller } from './PhotoListPuller';
import { pullChanges } from './pullChanges';

const WATCHING_INTERVAL = 2.5 * SECOND;
const IDLE_INTERVAL = 30 * SECOND;
const TYPING_PAUSE = 0.6 * SECOND;

/** Sends edits and then pulls, one pass at a time, so that a pull never races an edit's reply. */
export class SyncLoop {
  readonly sender: EditSender;
  private readonly lists: PhotoListPuller;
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
    this.lists = new PhotoListPuller(records, api);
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
    await this.sender.sendAll();
    const page = await pullChanges(this.records, this.api);
    if (!page.more) await this.onCaughtUp();
    await this.lists.pullAfter(page);
    if (page.more || this.sender.next() || this.lists.hasMore)
      this.again = true;
  }
}
