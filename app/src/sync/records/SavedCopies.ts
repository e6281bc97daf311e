import { toIso } from '@work-photos/shared/durations';
import type { PhotoFile, PhotoFiles, PhotoPart } from '../../device/ports';
import { bestEffort } from '../bestEffort';
import { BySession } from '../storage/BySession';
import type { Topics } from '../Topics';

export interface SavedCopy {
  photoId: string;
  sessionId: string;
  takenAt: string;
}

/** The copies that the user chose to keep. The saved folder is their only record. */
export class SavedCopies extends BySession<string, SavedCopy> {
  private loading: Promise<void> | null = null;

  constructor(
    private readonly files: PhotoFiles,
    private readonly userId: string,
    private readonly topics: Topics,
  ) {
    super();
  }

  /** The folder can hold years of photos, so a launch does not wait for this. */
  load() {
    this.loading ??= this.listFiles().then(
      (files) => {
        for (const { photoId, sessionId, part, modifiedAt } of files) {
          if (part === 'photo')
            this.show({ photoId, sessionId, takenAt: toIso(modifiedAt) });
        }
      },
      (error: unknown) => {
        this.loading = null;
        throw error;
      },
    );
    return this.loading;
  }

  file({ sessionId, photoId }: SavedCopy, part: PhotoPart): PhotoFile {
    return { folder: 'saved', userId: this.userId, sessionId, photoId, part };
  }

  /** The photo moves last: until it has, a relaunch finds it pending and keeps it again. */
  async keep(copy: SavedCopy) {
    for (const part of ['thumbnail', 'photo'] as const) {
      const saved = this.file(copy, part);
      await this.files.move({ ...saved, folder: 'pending' }, saved);
    }
    this.show(copy);
  }

  /** One file moves, so a kill leaves the photo in exactly one of the two folders. Rejects only if it has not moved. */
  async returnToPending(copy: SavedCopy) {
    const saved = this.file(copy, 'photo');
    await this.files.move(saved, { ...saved, folder: 'pending' });
    this.delete(copy.photoId);
    await bestEffort(this.files.remove(this.file(copy, 'thumbnail')));
  }

  async remove(photoIds: string[]) {
    await this.load();
    for (const photoId of photoIds) {
      const copy = this.delete(photoId);
      if (!copy) continue;
      this.topics.touch(`photos:${copy.sessionId}`);
      for (const part of ['thumbnail', 'photo'] as const)
        await this.files.remove(this.file(copy, part));
    }
  }

  /** With no session, removes every copy. */
  async removeAll(sessionId?: string) {
    await this.load();
    await this.remove(
      (sessionId ? this.inSession(sessionId) : this.all()).map(
        (copy) => copy.photoId,
      ),
    );
  }

  async usage() {
    const files = await this.listFiles();
    return {
      count: files.filter((file) => file.part === 'photo').length,
      bytes: files.reduce((sum, file) => sum + file.bytes, 0),
    };
  }

  private listFiles() {
    return this.files.list('saved', this.userId);
  }

  private show(copy: SavedCopy) {
    this.set(copy.photoId, copy);
    this.topics.touch(`photos:${copy.sessionId}`);
  }
}
