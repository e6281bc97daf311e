import { notAfter, settleEdit } from '@work-photos/shared/rules/lastWriteWins';
import { settleNotes } from '@work-photos/shared/rules/noteConflict';
import { searchableText } from '@work-photos/shared/rules/search';
import { derivedTitle } from '@work-photos/shared/rules/title';
import type { SessionEdit } from '@work-photos/shared/schemas/session';
import type { SessionRow } from '../db/models/sessions';

type FieldRule = (
  session: SessionRow,
  edit: SessionEdit,
  nowMs: number,
) => Partial<SessionRow>;

const version = <Value>(value: Value, updatedAt: Date) => ({
  value,
  updatedAt: updatedAt.toISOString(),
});

const settleTitle: FieldRule = (session, { title, updatedAt }, nowMs) => {
  if (title === undefined) return {};
  const standing = session.titleTyped
    ? settleEdit(
        { value: title, updatedAt },
        version(session.title, session.titleUpdatedAt),
        nowMs,
      ).winner
    : { value: title, updatedAt: notAfter(updatedAt, nowMs) };
  return {
    title: standing.value,
    titleTyped: true,
    titleUpdatedAt: new Date(standing.updatedAt),
  };
};

const settleAddress: FieldRule = (session, { address, updatedAt }, nowMs) => {
  if (address === undefined) return {};
  const { won, winner } = settleEdit(
    { value: address, updatedAt },
    version(session.address, session.addressUpdatedAt),
    nowMs,
  );
  if (!won) return {};
  return {
    address,
    addressUpdatedAt: new Date(winner.updatedAt),
    locationSource: 'manual',
    title: session.titleTyped
      ? session.title
      : derivedTitle({ ...session, address }),
  };
};

const settleEnd: FieldRule = (session, { endedAt, updatedAt }, nowMs) => {
  if (endedAt === undefined) return {};
  const { won, winner, loser } = settleEdit(
    { value: endedAt, updatedAt },
    version(session.endedAt?.toISOString() ?? null, session.endedAtUpdatedAt),
    nowMs,
  );
  // A reopening that loses to a later end still happened, and ended the session before it.
  const stamp = new Date((won ? winner : loser).updatedAt);
  const reopened = endedAt === null && stamp > session.activatedAt;
  return {
    endedAt: winner.value === null ? null : new Date(winner.value),
    endedAtUpdatedAt: new Date(winner.updatedAt),
    activatedAt: reopened ? stamp : session.activatedAt,
  };
};

const settleSessionNotes = (
  session: SessionRow,
  edit: SessionEdit,
  nowMs: number,
) => {
  if (edit.notes === undefined) return { changes: {}, lost: null };
  const { notes, lost } = settleNotes(
    {
      value: edit.notes,
      updatedAt: edit.updatedAt,
      deviceId: edit.deviceId ?? null,
      base: edit.baseNotesUpdatedAt ?? null,
    },
    {
      ...version(session.notes, session.notesUpdatedAt),
      deviceId: session.notesDeviceId,
      tied: session.notesTied,
    },
    nowMs,
  );
  const changes = {
    notes: notes.value,
    notesUpdatedAt: new Date(notes.updatedAt),
    notesDeviceId: notes.deviceId,
    notesTied: notes.tied,
  };
  return { changes, lost };
};

/** The session after an edit, each field settled apart, and the notes that lost unseen. */
export const settleSessionEdit = (
  session: SessionRow,
  edit: SessionEdit,
  nowMs: number,
) => {
  const { changes, lost } = settleSessionNotes(session, edit, nowMs);
  const settled: SessionRow = { ...session, ...changes };
  for (const settle of [settleTitle, settleAddress, settleEnd])
    Object.assign(settled, settle(settled, edit, nowMs));
  settled.searchText = searchableText(settled);
  return { settled, lostNotes: lost };
};
