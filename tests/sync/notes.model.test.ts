import { DAY, MINUTE, SECOND } from '@work-photos/shared/durations';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cut, isEdit, loseReply, repeat, times } from './support/faults';
import { useRig } from './support/rig';

const rig = useRig();
const { world, view } = rig;
const YEAR = 365 * DAY;
const faults = { cut, loseReply, repeat };

const steps = {
  /** An editor that is still focused shows its own text, whatever has been pulled since. */
  async type({ sessionId, edits }, phone, { stillFocused, after }) {
    await world.pass(after);
    if (!phone.alive) return;
    if (!stillFocused || !phone.editor) phone.editor = view(phone, sessionId);
    const edit = {
      text: `text ${edits.length}`,
      saw: phone.editor.notes,
      at: world.now,
    };
    phone.app.sessions.setNotes(
      sessionId,
      edit.text,
      phone.editor.notesUpdatedAt,
    );
    phone.editor = { ...phone.editor, notes: edit.text };
    await world.settle();
    // A kill can come before the disk has the text, while the status still reads "saving".
    edits.push({ ...edit, saved: phone.alive });
  },
  connected: (_run, phone, value) => phone.connected.set(value),
  fault: (_run, phone, name) => (phone.fault = times(1, isEdit, faults[name])),
  killAfter: (_run, phone, count) => (phone.stepsToLive = count),
  sync: (_run, phone) => phone.untilKilled(phone.app.refresh()),
  jumpClock(run, phone, ms) {
    phone.clockErrorMs += ms;
    run.clocksJumped = true;
  },
};

const step = (name, argument, weight) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), fc.nat(2), argument),
});
const schedules = fc.array(
  fc.oneof(
    step(
      'type',
      fc.record({
        stillFocused: fc.boolean(),
        after: fc.constantFrom(0, 100, SECOND),
      }),
      10,
    ),
    step('connected', fc.boolean(), 4),
    step('fault', fc.constantFrom(...Object.keys(faults)), 3),
    step('killAfter', fc.nat(8), 2),
    step('sync', fc.constant(null), 3),
    step('jumpClock', fc.constantFrom(-YEAR, -SECOND, SECOND, YEAR), 1),
  ),
  { minLength: 6, maxLength: 14 },
);
const clockErrors = fc.array(fc.constantFrom(0, -YEAR, YEAR, 3 * MINUTE), {
  minLength: 3,
  maxLength: 3,
});

let phones;

/** Signing in is slow by design, so the three phones stay and each schedule gets a new session. */
const resetPhones = async (errors) => {
  if (!phones) {
    const first = await rig.signedUpPhone();
    phones = [
      first,
      await rig.secondPhone(first),
      await rig.secondPhone(first),
    ];
  }
  await world.pass(SECOND);
  const sessionId = await rig.startSession(phones[0]);
  for (const [index, phone] of phones.entries()) {
    Object.assign(phone, { clockErrorMs: errors[index], editor: null });
    await phone.app.refresh();
  }
  return sessionId;
};

const play = async (errors, schedule) => {
  const run = {
    sessionId: await resetPhones(errors),
    edits: [],
    clocksJumped: false,
  };
  const { sessionId, edits } = run;
  for (const [name, index, argument] of schedule) {
    await steps[name](run, phones[index], argument);
    await world.settle();
    for (const phone of phones.filter(({ alive }) => !alive)) {
      phone.editor = null;
      await rig.relaunch(phone);
    }
  }
  for (const phone of phones) {
    Object.assign(phone, { fault: null, stepsToLive: Infinity });
    phone.connected.set(true);
    await phone.app.refresh();
  }
  for (const phone of phones) await phone.app.refresh();

  const { notes } = (await rig.sessionsOnServer(phones[0])).find(
    ({ id }) => id === sessionId,
  );
  const kept = (await phones[0].app.sessions.noteVersions(sessionId)).map(
    (version) => version.notes,
  );
  const views = phones.map((phone) => view(phone, sessionId));
  await phones[0].app.sessions.remove(sessionId);

  for (const shown of views)
    expect(shown).toMatchObject({
      notes,
      notesStatus: 'synced',
      noteVersionCount: kept.length,
    });
  const unseen = edits.filter(
    ({ text, saved }) => saved && !edits.some(({ saw }) => saw === text),
  );
  expect([notes, ...kept]).toEqual(
    expect.arrayContaining(unseen.map(({ text }) => text)),
  );
  const [last, previous] = edits.toReversed();
  if (last?.saved && last.at !== previous?.at && !run.clocksJumped)
    expect(notes).toBe(last.text);
};

test(
  'in 500 schedules on three devices, all agree on the last write and no unseen text is lost',
  { timeout: 15 * MINUTE },
  () =>
    fc.assert(fc.asyncProperty(clockErrors, schedules, play), {
      seed: 2027,
      numRuns: 500,
    }),
);
