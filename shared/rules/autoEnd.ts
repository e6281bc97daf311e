import { HOUR } from '../durations';

/** When an idle session counts as ended, which is its last activity; null while it is still in use. */
export const autoEndTime = (
  session: { activatedAt: string; lastPhotoAt: string | null },
  nowMs: number,
) => {
  const { activatedAt, lastPhotoAt } = session;
  const lastActivity =
    lastPhotoAt && lastPhotoAt > activatedAt ? lastPhotoAt : activatedAt;
  return nowMs - Date.parse(lastActivity) >= 12 * HOUR ? lastActivity : null;
};
