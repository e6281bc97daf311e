import { toIso } from '@work-photos/shared/durations';
import type { Session } from '@work-photos/shared/schemas/session';
import type { SessionRow } from '../db/models/sessions';
import type { MediaPasses } from '../photos/mediaPasses';

export const sessionReply = (row: SessionRow, passes: MediaPasses): Session => {
  const { siteDay, searchText, notesDeviceId, notesTied, ...shown } = row;
  const lastEdit = Math.max(
    row.titleUpdatedAt.getTime(),
    row.addressUpdatedAt.getTime(),
    row.notesUpdatedAt.getTime(),
    row.endedAtUpdatedAt.getTime(),
  );
  return {
    ...shown,
    status: row.endedAt ? 'ended' : 'active',
    coverUrl: row.coverPhotoId && passes.urlsOf(row.coverPhotoId).thumbnail,
    startedAt: row.startedAt.toISOString(),
    activatedAt: row.activatedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
    lastPhotoAt: row.lastPhotoAt?.toISOString() ?? null,
    updatedAt: toIso(lastEdit),
    titleUpdatedAt: row.titleUpdatedAt.toISOString(),
    addressUpdatedAt: row.addressUpdatedAt.toISOString(),
    notesUpdatedAt: row.notesUpdatedAt.toISOString(),
    endedAtUpdatedAt: row.endedAtUpdatedAt.toISOString(),
  };
};
