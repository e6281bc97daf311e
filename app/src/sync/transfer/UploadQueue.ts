import { SECOND } from '@work-photos/shared/durations';
import type { Connection } from '../../api/Connection';
import {
  messageOf,
  OfflineError,
  ServerRefusal,
  SignedOutError,
  TransferError,
} from '../../api/failures';
import type { RecordCalls } from '../../api/recordCalls';
import type { Records } from '../records/openRecords';
import { hasFailed, type PendingPhoto } from '../records/PendingPhotos';
import { preparePhoto } from './preparePhoto';
import { RetryTimers } from './RetryTimers';
import { uploadPhoto } from './uploadPhoto';

// On a weak signal one photo at a time is safe soonest. On a good one the next starts
// as the last one's bytes run out, so the uplink does not idle while the server answers.
const QUICK_UPLOAD = 15 * SECOND;
const NEARLY_SENT = 0.9;

const causeOf = (error: unknown) =>
  error instanceof ServerRefusal || error instanceof TransferError
    ? error.message
    : `The photo could not be read on this device (${messageOf(error)})`;

/** Decides which pending photo is compressed and which is sent next, and counts attempts. */
export class UploadQueue {
  private readonly timers: RetryTimers;
  private readonly running = new Set<Promise<void>>();
  private stopped = false;
  private signalIsGood = false;

  constructor(
    private readonly records: Records,
    private readonly api: RecordCalls,
    private readonly connection: Connection,
    private readonly onUploadEnded: (wentWell: boolean) => void,
  ) {
    this.timers = new RetryTimers(records.device.clock, () => this.advance());
  }

  advance() {
    if (this.stopped) return;
    const { activity, pending } = this.records;
    const toPrepare =
      !activity.preparing &&
      pending
        .all()
        .find((photo) => photo.stage !== 'thumbnail' && this.isDue(photo));
    if (toPrepare) this.track(this.prepare(toPrepare));
    const toUpload = this.canStartUpload() && this.nextToUpload();
    if (toUpload) this.track(this.upload(toUpload));
  }

  /** Ends the wait of one photo, or of all, and gives failed ones their attempts back. */
  retry(photoId?: string) {
    const { pending } = this.records;
    for (const photo of pending.all()) {
      if (photoId && photo.photoId !== photoId) continue;
      this.timers.clear(photo.photoId);
      if (hasFailed(photo))
        pending.update(photo.photoId, { attempts: 0, cause: null });
    }
    this.advance();
  }

  async settled() {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  async stop() {
    this.stopped = true;
    await this.settled();
    this.timers.clearAll();
  }

  private isDue(photo: PendingPhoto) {
    return !hasFailed(photo) && !this.timers.isWaiting(photo.photoId);
  }

  private canStartUpload() {
    const progress = [...this.records.activity.uploadProgress.values()];
    return (
      this.connection.online &&
      progress.length < (this.signalIsGood ? 2 : 1) &&
      progress.every((sent) => sent >= NEARLY_SENT)
    );
  }

  /** The oldest photo with the fewest attempts, so that one that keeps failing goes behind the rest. */
  private nextToUpload() {
    const { pending, outbox, deleted, activity } = this.records;
    const uncreated = outbox.uncreatedSessionIds();
    return pending
      .all()
      .filter(
        (photo) =>
          photo.stage === 'thumbnail' &&
          this.isDue(photo) &&
          !activity.uploadProgress.has(photo.photoId),
      )
      .filter(
        ({ sessionId }) => !uncreated.has(sessionId) && !deleted.has(sessionId),
      )
      .sort((a, b) => a.attempts - b.attempts)[0];
  }

  private async prepare({ photoId }: PendingPhoto) {
    const { activity, topics } = this.records;
    activity.preparing = true;
    topics.touch('queue');
    await preparePhoto(this.records, photoId).catch((error: unknown) =>
      this.countAttempt(photoId, error),
    );
    activity.preparing = false;
    topics.touch('queue');
  }

  private async upload(photo: PendingPhoto) {
    const { photoId, sessionId } = photo;
    const { activity, topics, device } = this.records;
    const startedAt = device.clock.now();
    const announce = () =>
      topics.touch('queue', `photos:${sessionId}`, `progress:${photoId}`);
    activity.uploadProgress.set(photoId, 0);
    announce();
    let wentWell = true;
    try {
      await uploadPhoto(this.records, this.api, photo, (fraction) => {
        activity.uploadProgress.set(photoId, fraction);
        topics.touch(`progress:${photoId}`);
        if (fraction >= NEARLY_SENT) this.advance();
      });
    } catch (error) {
      wentWell = false;
      if (error instanceof SignedOutError) this.stopped = true;
      else if (!(error instanceof OfflineError))
        this.countAttempt(photoId, error);
    }
    this.signalIsGood =
      wentWell && device.clock.now() - startedAt < QUICK_UPLOAD;
    activity.uploadProgress.delete(photoId);
    announce();
    this.onUploadEnded(wentWell);
  }

  private countAttempt(photoId: string, error: unknown) {
    const photo = this.records.pending.get(photoId);
    if (!photo) return;
    const attempts = photo.attempts + 1;
    this.records.pending.update(photoId, { attempts, cause: causeOf(error) });
    this.timers.wait(photoId, attempts);
  }

  private track(job: Promise<void>) {
    const tracked: Promise<void> = job.then(() => {
      this.running.delete(tracked);
      this.advance();
    });
    this.running.add(tracked);
  }
}
