import type { User } from '@work-photos/shared/schemas/account';
import type { z } from 'zod';
import { userKey, type Install } from '../storage/Install';
import { Shelf } from '../storage/Shelf';
import { Topics } from '../Topics';
import { DeletedSessions, strandedRecord } from './DeletedSessions';
import { editRecord } from './edits';
import { Outbox } from './Outbox';
import { PendingPhotos, queueRecord } from './PendingPhotos';
import { photoListRecord, PhotoLists } from './PhotoLists';
import { SavedCopies } from './SavedCopies';
import { SessionCache } from './SessionCache';

/** What the transfers are doing now. None of it is stored. */
interface Activity {
  /** Of the photos being sent, from 0 to 1. */
  uploadProgress: Map<string, number>;
  preparing: boolean;
  sendingEditId: number | null;
  /** By session: why its edits did not get through at the last try. */
  editFailures: Map<string, string>;
  pullError: string | null;
  mediaPass: { value: string; receivedAt: number } | null;
  /** The device's time at the last launch or return to the foreground. */
  openedAt: number;
}

/** Reads all that the device holds for one user. */
export const openRecords = async (install: Install, user: User) => {
  const { device, clock } = install;
  const topics = new Topics();
  const shelf = <Item>(
    kind: string,
    schema: z.ZodType<Item>,
    writer = install.work,
  ) => new Shelf(writer, userKey(user.id, kind), schema);

  const stored = {
    outbox: new Outbox(shelf('edit', editRecord), topics),
    pending: new PendingPhotos(
      shelf('photo', queueRecord),
      device.files,
      user.id,
      topics,
    ),
    deleted: new DeletedSessions(shelf('stranded', strandedRecord), topics),
    cache: new SessionCache(install.cache, user, topics),
    photoLists: new PhotoLists(
      shelf('photos', photoListRecord, install.cache),
      topics,
    ),
  };
  await Promise.all(
    Object.values(stored).map((part) =>
      part.load((time) => clock.correct(time)),
    ),
  );

  const activity: Activity = {
    uploadProgress: new Map(),
    preparing: false,
    sendingEditId: null,
    editFailures: new Map(),
    pullError: null,
    mediaPass: null,
    openedAt: device.clock.now(),
  };
  const saved = new SavedCopies(device.files, user.id, topics);
  return { ...stored, saved, activity, topics, install, device, clock };
};

export type Records = Awaited<ReturnType<typeof openRecords>>;
