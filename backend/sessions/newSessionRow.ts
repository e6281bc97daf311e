import { siteDay } from '@work-photos/shared/format/siteTime';
import { notAfter } from '@work-photos/shared/rules/lastWriteWins';
import { searchableText } from '@work-photos/shared/rules/search';
import { derivedTitle } from '@work-photos/shared/rules/title';
import type { NewSession } from '@work-photos/shared/schemas/session';

export const newSessionRow = (
  ownerId: string,
  session: NewSession,
  nowMs: number,
) => {
  const { updatedAt, startedAt, deviceId, sequence, ...fields } = session;
  const stamp = new Date(notAfter(updatedAt, nowMs));
  const activatedAt = new Date(notAfter(startedAt, nowMs));
  return {
    ...fields,
    ownerId,
    titleTyped: session.title !== derivedTitle(session),
    startedAt: new Date(startedAt),
    siteDay: siteDay(startedAt, session.timeZone),
    activatedAt,
    searchText: searchableText(session),
    titleUpdatedAt: stamp,
    addressUpdatedAt: stamp,
    notesUpdatedAt: stamp,
    notesDeviceId: deviceId ?? null,
    // An auto-end can be stamped as early as the start, and must still win.
    endedAtUpdatedAt: stamp < activatedAt ? stamp : activatedAt,
  };
};
