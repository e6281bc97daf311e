import { DAY, HOUR, MINUTE, toIso } from '@work-photos/shared/durations';
import type { ApiClient } from '../support/apiClient';
import { createSession, uploadPhoto } from '../support/records';
import { drawScene, type Framing, type SceneName } from './drawScene';

interface Sample {
  ago: number;
  title?: string;
  address: string;
  notes: string;
  shots: [SceneName, Framing, caption?: string][];
}

// Oldest first, so that the last one is left active.
const samples: Sample[] = [
  {
    ago: 23 * DAY + 3 * HOUR,
    address: '77 Quarry Road, Lyons, Colorado',
    notes:
      'Stepped crack below the east window, 4 mm at its widest. Measure again in spring.',
    shots: [
      ['crackedWall', 'wide', 'East wall'],
      ['crackedWall', 'close', '4 mm at its widest'],
    ],
  },
  {
    ago: 9 * DAY + 2 * HOUR,
    title: 'Kitchen handover',
    address: '305 Orchard Way, Longmont, Colorado',
    notes: 'Worktop level. One door hinge still to adjust.',
    shots: [
      ['kitchen', 'wide', 'Finished run'],
      ['kitchen', 'left'],
    ],
  },
  {
    ago: 4 * DAY + 4 * HOUR,
    title: 'Extension framing',
    address: '18 Foundry Street, Golden, Colorado',
    notes: 'Rear wall is up. Inspection booked before the sheathing goes on.',
    shots: [
      ['framing', 'wide', 'Rear wall'],
      ['framing', 'right'],
    ],
  },
  {
    ago: DAY + HOUR,
    title: 'Panel and water heater',
    address: '940 Canal Avenue, Louisville, Colorado',
    notes:
      'Breaker 7 trips under load: left off and labelled.\nPressure holds at 55 psi.',
    shots: [
      ['panel', 'wide', 'Breaker 7 left off'],
      ['plumbing', 'wide', 'New manifold'],
      ['plumbing', 'close', 'Holding at 55 psi'],
    ],
  },
  {
    ago: HOUR,
    title: 'Storm damage survey',
    address: '12 Mill Lane, Boulder, Colorado',
    notes:
      'Six slates missing on the south slope, battens sound.\nCrack in the rear wall looks older than the storm.\nQuote by Friday.',
    shots: [
      ['house', 'wide', 'Front of the house'],
      ['roof', 'left', 'Chimney flashing is intact'],
      ['roof', 'wide', 'South slope'],
      ['roof', 'close', 'Six slates missing'],
      ['house', 'right'],
      ['crackedWall', 'wide', 'Rear wall'],
    ],
  },
];

/** Fills an account through the API, and gives its sessions, newest first. */
export const addSampleSessions = async (api: ApiClient, nowMs = Date.now()) => {
  const pictures = await Promise.all(
    samples.map(({ shots }) =>
      Promise.all(shots.map(([scene, framing]) => drawScene(scene, framing))),
    ),
  );
  const sessions = [];
  for (const [number, { ago, shots, ...fields }] of samples.entries()) {
    const after = (minutes: number) => toIso(nowMs - ago + minutes * MINUTE);
    const { id } = await createSession(api, { ...fields, startedAt: after(0) });
    for (const [index, [, , caption = '']] of shots.entries()) {
      const photo = pictures[number][index];
      await uploadPhoto(api, id, {
        photo,
        caption,
        takenAt: after(3 + index * 4),
      });
    }
    if (number < samples.length - 1)
      await api.patch(`/sessions/${id}`, {
        endedAt: after(45),
        updatedAt: after(45),
      });
    sessions.unshift((await api.get(`/sessions/${id}`)).body);
  }
  return sessions;
};
