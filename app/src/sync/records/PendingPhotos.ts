import { toIso } from '@work-photos/shared/durations';
import { MAX_UPLOAD_ATTEMPTS } from '@work-photos/shared/rules/backoff';
import { z } from 'zod';
import type {
  ListedPhotoFile,
  PhotoFile,
  PhotoFiles,
  PhotoPart,
} from '../../device/ports';
import { bestEffort } from '../bestEffort';
import { BySession } from '../storage/BySession';
import type { Shelf } from '../storage/Shelf';
import type { Topics } from '../Topics';

export const queueRecord = z.object({
  photoId: z.string(),
  takenAt: z.string(),
  attempts: z.number(),
  cause: z.string().nullable(),
  /** A kept copy that is being sent again, and stays kept whatever the setting is now. */
  wasKept: z.boolean().optional(),
});
type QueueRecord = z.infer<typeof queueRecord>;

export interface PendingPhoto extends QueueRecord {
  sessionId: string;
  /** The last file that was made for it: with its thumbnail it is ready to send. */
  stage: PhotoPart;
}

export const hasFailed = (photo: PendingPhoto) =>
  photo.attempts >= MAX_UPLOAD_ATTEMPTS;

/** The file that holds the whole picture now. */
export const fullSizePart = ({ stage }: PendingPhoto) =>
  stage === 'shot' ? 'shot' : 'photo';

export const byTimeTaken = (a: { takenAt: string }, b: { takenAt: string }) =>
  a.takenAt < b.takenAt ? -1 : Number(a.takenAt > b.takenAt);

// A shot is deleted last, so while it exists the other files may be unfinished.
const stageOf = (parts: PhotoPart[]): PhotoPart | null => {
  if (parts.includes('shot')) return 'shot';
  if (!parts.includes('photo')) return null;
  return parts.includes('thumbnail') ? 'thumbnail' : 'photo';
};

/** The photos in the pending folder. The files are the truth, and a record only adds to them. */
export class PendingPhotos extends BySession<string, PendingPhoto> {
  private readonly steps = new Map<string, Promise<void>>();

  constructor(
    private readonly shelf: Shelf<QueueRecord>,
    private readonly files: PhotoFiles,
    private readonly userId: string,
    private readonly topics: Topics,
  ) {
    super();
  }

  /** Reconciles files and records. A photo with no record is recovered, with its file's time. */
  async load(correctTime: (deviceTime: number) => number) {
    const [stored, files] = await Promise.all([
      this.shelf.readAll(),
      this.files.list('pending', this.userId),
    ]);
    const records = new Map(stored.map((record) => [record.photoId, record]));
    const filesByPhoto = new Map<
      string,
      [ListedPhotoFile, ...ListedPhotoFile[]]
    >();
    for (const file of files)
      filesByPhoto.set(file.photoId, [
        file,
        ...(filesByPhoto.get(file.photoId) ?? []),
      ]);

    const found: PendingPhoto[] = [];
    for (const [photoId, own] of filesByPhoto) {
      const stage = stageOf(own.map((file) => file.part));
      const takenAt = toIso(
        correctTime(Math.min(...own.map((file) => file.modifiedAt))),
      );
      const record = records.get(photoId) ?? {
        photoId,
        takenAt,
        attempts: 0,
        cause: null,
      };
      if (stage) found.push({ ...record, sessionId: own[0].sessionId, stage });
      else await bestEffort(this.files.remove(own[0]));
    }
    for (const photo of found.sort(byTimeTaken)) this.set(photo.photoId, photo);
    for (const photoId of records.keys())
      if (!this.get(photoId)) void bestEffort(this.shelf.erase(photoId));
  }

  file(
    { sessionId, photoId }: Pick<PendingPhoto, 'sessionId' | 'photoId'>,
    part: PhotoPart,
  ): PhotoFile {
    return { folder: 'pending', userId: this.userId, sessionId, photoId, part };
  }

  put(photo: PendingPhoto) {
    const { photoId, takenAt, attempts, cause, wasKept } = photo;
    this.set(photoId, photo);
    this.topics.touch('queue', `photos:${photo.sessionId}`);
    return bestEffort(
      this.shelf.save(photoId, { photoId, takenAt, attempts, cause, wasKept }),
    );
  }

  /** Does nothing to a photo that has left the queue. */
  update(photoId: string, changes: Partial<PendingPhoto>) {
    const photo = this.get(photoId);
    if (photo) void this.put({ ...photo, ...changes });
  }

  /** Takes the photo off the queue at once, and then deletes its files. */
  async remove(photoId: string, beforeDeleting?: () => Promise<void>) {
    const photo = this.delete(photoId);
    if (!photo) return;
    this.topics.touch('queue', `photos:${photo.sessionId}`);
    await this.alone(photoId, async () => {
      await beforeDeleting?.();
      for (const part of ['thumbnail', 'photo', 'shot'] as const)
        await this.files.remove(this.file(photo, part));
      await this.shelf.erase(photoId);
    });
  }

  /** Runs a step on a photo's files once earlier steps on them have ended. */
  alone(photoId: string, step: () => Promise<void>) {
    const result = (this.steps.get(photoId) ?? Promise.resolve()).then(step);
    const ended: Promise<void> = bestEffort(result).then(() => {
      if (this.steps.get(photoId) === ended) this.steps.delete(photoId);
    });
    this.steps.set(photoId, ended);
    return result;
  }

  async settled(photoIds = [...this.steps.keys()]) {
    await Promise.all(photoIds.map((photoId) => this.steps.get(photoId)));
  }
}
