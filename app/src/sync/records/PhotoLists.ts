import type { PhotoChanges } from '@work-photos/shared/schemas/changes';
import {
  photoRecord,
  type PhotoRecord,
} from '@work-photos/shared/schemas/photo';
import { z } from 'zod';
import { bestEffort } from '../bestEffort';
import type { Shelf } from '../storage/Shelf';
import type { Topics } from '../Topics';

const listedPhoto = photoRecord.pick({
  id: true,
  takenAt: true,
  caption: true,
  captionUpdatedAt: true,
});
type ListedPhoto = z.infer<typeof listedPhoto>;

export const photoListRecord = z.object({
  sessionId: z.string(),
  revision: z.number(),
  lastUse: z.number(),
  photos: z.array(listedPhoto),
});
type PhotoListRecord = z.infer<typeof photoListRecord>;
type PhotoList = Omit<PhotoListRecord, 'photos'> & {
  photos: Map<string, ListedPhoto>;
};

const KEPT_LISTS = 30;

/** The times and captions, never the pictures, of uploaded photos in the sessions used last. */
export class PhotoLists {
  /** How many screens show each session now. Their lists are never evicted. */
  readonly watchers = new Map<string, number>();
  /** What was listed before the server lost its newest records. It is not stored. */
  readonly outdated = new Map<string, ListedPhoto>();
  private readonly lists = new Map<string, PhotoList>();
  private uses = 0;

  constructor(
    private readonly shelf: Shelf<PhotoListRecord>,
    private readonly topics: Topics,
  ) {}

  async load() {
    for (const { photos, ...list } of await this.shelf.readAll()) {
      this.lists.set(list.sessionId, {
        ...list,
        photos: new Map(photos.map((photo) => [photo.id, photo])),
      });
      this.uses = Math.max(this.uses, list.lastUse);
    }
  }

  get(sessionId: string) {
    return this.lists.get(sessionId);
  }

  sessionIds() {
    return [...this.lists.keys()];
  }

  watch(sessionId: string) {
    this.watchers.set(sessionId, (this.watchers.get(sessionId) ?? 0) + 1);
    return () => {
      const left = (this.watchers.get(sessionId) ?? 0) - 1;
      if (left > 0) this.watchers.set(sessionId, left);
      else this.watchers.delete(sessionId);
    };
  }

  apply(
    sessionId: string,
    { photos, deletedPhotoIds, photosRevision }: PhotoChanges,
  ) {
    return this.change(sessionId, (list) => {
      for (const photo of photos)
        list.photos.set(photo.id, listedPhoto.parse(photo));
      for (const photoId of deletedPhotoIds) list.photos.delete(photoId);
      list.revision = photosRevision;
    });
  }

  put(photo: PhotoRecord) {
    return this.change(photo.sessionId, (list) =>
      list.photos.set(photo.id, listedPhoto.parse(photo)),
    );
  }

  removePhoto(sessionId: string, photoId: string) {
    return this.change(sessionId, (list) => list.photos.delete(photoId));
  }

  /** Drops a list that may be ahead of the server. */
  outdate(sessionId: string) {
    for (const photo of this.get(sessionId)?.photos.values() ?? [])
      this.outdated.set(photo.id, photo);
    return this.forget(sessionId);
  }

  async forget(sessionId: string) {
    if (!this.lists.delete(sessionId)) return;
    this.topics.touch(`photos:${sessionId}`);
    await this.shelf.erase(sessionId);
  }

  private change(sessionId: string, alter: (list: PhotoList) => void) {
    const list = this.lists.get(sessionId) ?? {
      sessionId,
      revision: 0,
      lastUse: 0,
      photos: new Map<string, ListedPhoto>(),
    };
    this.lists.set(sessionId, list);
    list.lastUse = ++this.uses;
    alter(list);
    this.topics.touch(`photos:${sessionId}`);
    this.evict();
    return bestEffort(
      this.shelf.saveLatest(sessionId, () => ({
        ...list,
        photos: [...list.photos.values()],
      })),
    );
  }

  private evict() {
    const unwatched = [...this.lists.values()].filter(
      (list) => !this.watchers.has(list.sessionId),
    );
    for (const list of unwatched
      .sort((a, b) => b.lastUse - a.lastUse)
      .slice(KEPT_LISTS)) {
      void bestEffort(this.forget(list.sessionId));
    }
  }
}
