import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { createEngine } from '../../../app/src/sync/createEngine';
import { FakeStorage } from './FakeStorage';
import { cut } from './faults';

const realNetwork = axios.getAdapter('http');
const never = new Promise(() => {});

const createSignal = () => {
  const listeners = new Set();
  let value = true;
  return {
    listeners,
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/** The real engine on a fake device that can be killed between any two steps. */
export class FakePhone {
  storage = new FakeStorage();
  connected = createSignal();
  foreground = createSignal();
  clockErrorMs = 0;
  timeZone = 'America/Chicago';
  fault = null;
  requests = [];
  /** The app dies once this many more calls to the device or the network have been made. */
  stepsToLive = Infinity;
  #life = null;

  constructor(world) {
    this.world = world;
  }

  get alive() {
    return Boolean(this.#life?.alive);
  }

  get auth() {
    return this.engine.auth.get();
  }

  get app() {
    return this.auth.workspace;
  }

  kill() {
    if (!this.alive) return;
    this.#life.alive = false;
    this.#life.onDeath();
    this.stepsToLive = Infinity;
    this.connected.listeners.clear();
    this.foreground.listeners.clear();
  }

  async launch() {
    this.kill();
    const life = { alive: true };
    life.death = new Promise((resolve) => (life.onDeath = resolve));
    this.#life = life;
    this.engine = createEngine(
      this.#device(life),
      axios.create({
        adapter: this.#network(life),
        proxy: false,
        maxRedirects: 0,
      }),
    );
    await this.untilKilled(this.engine.start());
  }

  /** Waits for an action, which never ends if the app dies during it. */
  untilKilled(action) {
    return Promise.race([action, this.#life.death]);
  }

  #step(life, action) {
    if (life.alive && this.stepsToLive-- <= 0) this.kill();
    if (!life.alive) return never;
    return (async () => action())().finally(() =>
      life.alive ? undefined : never,
    );
  }

  #device(life) {
    const now = () => this.world.now + this.clockErrorMs;
    const mortal = (port) =>
      Object.fromEntries(
        Object.entries(port).map(([name, call]) => [
          name,
          (...args) => this.#step(life, () => call(...args)),
        ]),
      );
    return {
      ...Object.fromEntries(
        Object.entries(this.storage.ports(now)).map(([name, port]) => [
          name,
          mortal(port),
        ]),
      ),
      connected: this.connected,
      foreground: this.foreground,
      newId: randomUUID,
      clock: {
        now,
        after: (delayMs, callback) =>
          this.world.after(delayMs, () => life.alive && callback()),
        timeZone: () => this.timeZone,
      },
    };
  }

  #network(life) {
    return (request) =>
      this.#step(life, () => {
        if (!this.connected.get()) return cut();
        this.requests.push(request);
        const send = (changes) =>
          this.world.track(realNetwork({ ...request, ...changes }));
        return this.fault ? this.fault(request, send) : send();
      });
  }
}
