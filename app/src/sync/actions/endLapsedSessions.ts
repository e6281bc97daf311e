import type { Timeline } from '../reading/createTimeline';
import type { Records } from '../records/openRecords';
import { stampEdit } from './stampEdit';

/**
 * An idle session shows as ended from the moment the app opens. The edit itself
 * waits for a pull or a new activation, since another device may still be using it.
 */
export const endLapsedSessions = async (
  records: Records,
  timeline: Timeline,
) => {
  if (timeline.get().lapsed.size === 0) return;
  records.topics.touch('timeline');
  await Promise.all(
    [...timeline.get().lapsed].map(([sessionId, lastActivity]) =>
      records.outbox.add(sessionId, {
        kind: 'endedAt',
        value: lastActivity,
        updatedAt: stampEdit(
          records,
          sessionId,
          'endedAt',
          Date.parse(lastActivity),
        ),
      }),
    ),
  );
};
