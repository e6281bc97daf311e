import { settleEdit } from './lastWriteWins';

export interface WrittenNotes {
  value: string;
  updatedAt: string;
  deviceId: string | null;
}

export interface CurrentNotes extends WrittenNotes {
  /** Another text had this same stamp, so a base that names it proves nothing. */
  tied: boolean;
}

/** Gives the notes that stand after an edit, and the text to keep if one lost unseen. */
export const settleNotes = (
  edit: WrittenNotes & { base: string | null },
  current: CurrentNotes,
  nowMs: number,
): { notes: CurrentNotes; lost: WrittenNotes | null } => {
  const { base, ...written } = edit;
  const { won, winner, loser } = settleEdit(
    { ...written, tied: false },
    current,
    nowMs,
  );
  const sameDevice =
    edit.deviceId !== null && edit.deviceId === current.deviceId;
  const replacedInSight = won && base === current.updatedAt && !current.tied;
  const worthKeeping =
    loser.value.trim() !== '' && loser.value !== winner.value;
  return {
    notes: won
      ? { ...winner, tied: winner.updatedAt === current.updatedAt }
      : current,
    lost: worthKeeping && !sameDevice && !replacedInSight ? loser : null,
  };
};
