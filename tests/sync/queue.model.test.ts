import { DAY, MINUTE, SECOND } from '@work-photos/shared/durations';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  answeredBy,
  cut,
  loseReply,
  repeat,
  stall,
  times,
} from './support/faults';
import { useRig } from './support/rig';

const rig = useRig();
const { world } = rig;

const faults = {
  cut: () => cut,
  loseReply: () => loseReply,
  repeat: () => repeat,
  stall: () => stall,
  loginPage: () => answeredBy(`${rig.impostorUrl}/page`),
};

const steps = {
  async shoot(run) {
    const { phone, taken } = run;
    const name = `shot ${run.shots++}`;
    run.sessionId ??= await rig.startSession(phone);
    if (!phone.alive) return;
    await rig.shoot(phone, run.sessionId, name);
    // A shot counts from the moment it has left the camera's cache.
    if (!phone.storage.cameraCache.has(name)) taken.push(name);
  },
  newSession: (run) => (run.sessionId = null),
  killAfter: ({ phone }, count) => (phone.stepsToLive = count),
  fault: ({ phone }, [name, count]) =>
    (phone.fault = times(count, () => true, faults[name]())),
  connected: ({ phone }, value) => phone.connected.set(value),
  foreground: ({ phone }, value) => phone.foreground.set(value),
  jumpClock: ({ phone }, ms) => (phone.clockErrorMs += ms),
  wait: (_run, ms) => world.pass(ms),
  loseRecords({ phone }) {
    phone.kill();
    phone.storage.work.clear();
  },
};

const step = (name, argument = fc.constant(null), weight = 1) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});
const schedules = fc.array(
  fc.oneof(
    step('shoot', undefined, 7),
    step('killAfter', fc.nat(20), 4),
    step(
      'fault',
      fc.tuple(
        fc.constantFrom(...Object.keys(faults)),
        fc.integer({ min: 1, max: 3 }),
      ),
      4,
    ),
    step('connected', fc.boolean(), 2),
    step('wait', fc.constantFrom(10 * SECOND, 45 * SECOND), 2),
    step('jumpClock', fc.constantFrom(-365 * DAY, -MINUTE, MINUTE, 365 * DAY)),
    step('foreground', fc.boolean()),
    step('newSession'),
    step('loseRecords'),
  ),
  { minLength: 4, maxLength: 10 },
);

const play = async (schedule) => {
  const phone = await rig.signedUpPhone();
  const run = { phone, sessionId: null, shots: 0, taken: [] };
  for (const [name, argument] of schedule) {
    await steps[name](run, argument);
    await world.settle();
    if (!phone.alive) await rig.relaunch(phone);
  }

  // Once the faults end, everything must arrive with no tap.
  Object.assign(phone, { fault: null, stepsToLive: Infinity });
  phone.connected.set(true);
  await world.settle();
  for (
    let waited = 0;
    phone.storage.files.size > 0 && waited < 12 * MINUTE;
    waited += 30 * SECOND
  )
    await world.pass(30 * SECOND);

  expect(await rig.shotsOnServer(phone)).toEqual(run.taken.sort());
  expect(phone.storage.files.size).toBe(0);
  expect(phone.app.unsent.get().pending).toBe(0);
};

test(
  'in 1,000 schedules of shots, kills, faults and clock jumps, no photo is lost, doubled or left behind',
  { timeout: 15 * MINUTE },
  () =>
    fc.assert(fc.asyncProperty(schedules, play).afterEach(rig.dropPhones), {
      seed: 2027,
      numRuns: 1000,
    }),
);
