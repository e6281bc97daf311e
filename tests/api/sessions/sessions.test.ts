import { toIso } from '@work-photos/shared/durations';
import { sessionSchema } from '@work-photos/shared/schemas/session';
import { describe, expect, test } from 'vitest';
import {
  at,
  createSession,
  sessionBody,
  uploadPhoto,
} from '../../support/records';
import { outcome, range, withServer } from '../../support/withServer';

const world = withServer();
const edit = async ({ id }, body) =>
  (await world.owner.patch(`/sessions/${id}`, body)).body;
const read = async ({ id }) => (await world.owner.get(`/sessions/${id}`)).body;

describe('creating a session', () => {
  test('gives the record, with times in UTC and nothing internal', async () => {
    const body = sessionBody({
      startedAt: '2024-05-14T09:00:00-06:00',
      title: '  Roof  ',
      accuracy: 140,
      notes: 'Gate code',
    });
    const reply = await world.owner.post('/sessions', {
      ...body,
      id: body.id.toUpperCase(),
    });
    expect(reply.status).toBe(201);
    expect(sessionSchema.strict().parse(reply.body)).toMatchObject({
      id: body.id,
      ownerId: world.owner.userId,
      title: 'Roof',
      titleTyped: true,
      accuracy: 140,
      notes: 'Gate code',
      startedAt: at(0),
      activatedAt: at(0),
      updatedAt: at(0),
      endedAt: null,
      status: 'active',
      photoCount: 0,
      coverUrl: null,
    });
    expect(await read(body)).toEqual(reply.body);
  });

  test('a repeat answers 200 and changes nothing, even with other content', async () => {
    const session = await createSession(world.owner);
    const repeat = await world.owner.post(
      '/sessions',
      sessionBody({ id: session.id, title: 'Other', updatedAt: at(9) }),
    );
    expect([repeat.status, repeat.body]).toEqual([200, session]);
  });

  test('eight at once with one id make one session', async () => {
    const body = sessionBody();
    const replies = await Promise.all(
      range(8).map(() => world.owner.post('/sessions', body)),
    );
    expect(replies.map(outcome).sort()).toEqual([
      ...Array(7).fill('200'),
      '201',
    ]);
  });

  test('a start in the future counts as now, so later edits and sessions still win', async () => {
    const early = await createSession(world.owner, {
      startedAt: '2030-01-01T00:00:00Z',
    });
    const now = toIso(world.nowMs);
    expect(early).toMatchObject({ activatedAt: now, updatedAt: now });
    world.nowMs += 1000;
    await createSession(world.owner, { startedAt: toIso(world.nowMs) });
    expect(
      await edit(early, { notes: 'Later', updatedAt: toIso(world.nowMs) }),
    ).toMatchObject({ notes: 'Later', status: 'ended' });
  });

  test.each([
    [{ title: '   ' }, 'title: The title cannot be blank'],
    [{ notes: 'x'.repeat(5001) }, 'at most 5,000 characters'],
    [{ timeZone: 'Mars/Olympus' }, 'Must be a time zone'],
    [{ lat: 91 }, 'lat'],
  ])('names what is wrong (%#)', async (fields, message) => {
    const reply = await world.owner.post('/sessions', sessionBody(fields));
    expect(outcome(reply)).toBe('400 invalid_input');
    expect(reply.body.message).toContain(message);
  });
});

describe('last write wins', () => {
  test('each field is settled apart, so a stale device undoes nothing else', async () => {
    const session = await createSession(world.owner);
    await edit(session, { notes: 'From A', updatedAt: at(50) });
    await edit(session, { address: '14 Mill Lane', updatedAt: at(20) });
    expect(
      await edit(session, { endedAt: at(30), updatedAt: at(30) }),
    ).toMatchObject({
      notes: 'From A',
      notesUpdatedAt: at(50),
      address: '14 Mill Lane',
      addressUpdatedAt: at(20),
      endedAt: at(30),
      status: 'ended',
      updatedAt: at(50),
    });
  });

  test('an edit that loses answers with what stands, and leaves the revision alone', async () => {
    const session = await createSession(world.owner);
    const won = await edit(session, {
      title: 'New',
      address: 'New Road',
      endedAt: at(9),
      updatedAt: at(9),
    });
    expect(won.revision).toBeGreaterThan(session.revision);
    expect(
      await edit(session, {
        title: 'Old',
        address: 'Old Road',
        endedAt: at(5),
        updatedAt: at(5),
      }),
    ).toEqual(won);
    expect(await edit(session, { updatedAt: at(99) })).toEqual(won);
  });

  test('a tie ends the same in either order', async () => {
    for (const order of [
      ['A', 'B'],
      ['B', 'A'],
    ]) {
      const session = await createSession(world.owner);
      for (const text of order)
        await edit(session, {
          title: text,
          address: text,
          notes: text,
          updatedAt: at(5),
        });
      expect(await read(session)).toMatchObject({
        title: 'B',
        address: 'B',
        notes: 'B',
      });
    }
  });

  test('a clock a year fast does not beat the edit really made last', async () => {
    const session = await createSession(world.owner);
    const fast = await edit(session, {
      title: 'Fast',
      notes: 'Fast',
      updatedAt: '2026-03-01T12:00:00Z',
    });
    expect(fast.updatedAt).toBe(toIso(world.nowMs));
    world.nowMs += 1000;
    expect(
      await edit(session, {
        title: 'Last',
        notes: 'Last',
        updatedAt: toIso(world.nowMs),
      }),
    ).toMatchObject({ title: 'Last', notes: 'Last' });
  });

  test('concurrent edits end on the latest', async () => {
    const session = await createSession(world.owner);
    await Promise.all(
      range(12).map((n) =>
        edit(session, {
          title: `T${(n * 5) % 12}`,
          updatedAt: at(1 + ((n * 5) % 12)),
        }),
      ),
    );
    expect((await read(session)).title).toBe('T11');
  });

  test('captions follow the same rule', async () => {
    const session = await createSession(world.owner);
    const photo = await uploadPhoto(world.owner, session.id, {
      takenAt: at(1),
      caption: 'First',
    });
    expect(photo).toMatchObject({ caption: 'First', captionUpdatedAt: at(1) });
    const caption = async (body) =>
      (await world.owner.patch(`/photos/${photo.id}`, body)).body.caption;
    const fast = {
      caption: 'Fast',
      updatedAt: '2030-01-01T00:00:00Z',
      deviceId: 'A',
      sequence: 1,
    };
    expect(await caption(fast)).toBe('Fast');
    world.nowMs += 1000;
    expect(
      await caption({ caption: 'Last', updatedAt: toIso(world.nowMs) }),
    ).toBe('Last');
    const before = await read(session);
    expect(await caption({ caption: 'Stale', updatedAt: at(5) })).toBe('Last');
    expect(await caption(fast)).toBe('Last');
    expect(await read(session)).toEqual(before);
  });
});

describe('title and address', () => {
  test('an edited address is manual, keeps the coordinates and leads an untyped title', async () => {
    const session = await createSession(world.owner);
    const address = 'Long Road '.repeat(15).trim();
    expect(await edit(session, { address, updatedAt: at(1) })).toMatchObject({
      title: address.slice(0, 119),
      titleTyped: false,
      locationSource: 'manual',
      lat: 40.015,
      lng: -105.27,
    });
    expect((await edit(session, { address: '', updatedAt: at(2) })).title).toBe(
      '40.01500, -105.27000',
    );
  });

  test('a typed title beats a later address, in either order', async () => {
    const edits = [
      { title: 'Typed', updatedAt: at(1) },
      { address: 'New Road', updatedAt: at(2) },
    ];
    for (const order of [edits, edits.toReversed()]) {
      const session = await createSession(world.owner);
      for (const body of order) await edit(session, body);
      expect(await read(session)).toMatchObject({
        title: 'Typed',
        titleTyped: true,
        address: 'New Road',
      });
    }
  });
});
