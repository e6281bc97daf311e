import { setImmediate } from 'node:timers/promises';

/** The true time, which moves only when a test says so, and the real calls under way. */
export class World {
  now = Date.parse('2027-01-06T09:00:00Z');
  calls = new Set();
  #timers = new Set();

  after(delayMs, callback) {
    const timer = { at: this.now + delayMs, callback };
    this.#timers.add(timer);
    return () => this.#timers.delete(timer);
  }

  track(call) {
    const ended = call.then(
      () => this.calls.delete(ended),
      () => this.calls.delete(ended),
    );
    this.calls.add(ended);
    return call;
  }

  /** Resolves when nothing more can happen until time moves. */
  async settle() {
    await setImmediate();
    while (this.calls.size > 0) {
      await Promise.all(this.calls);
      await setImmediate();
    }
  }

  async pass(ms) {
    const end = this.now + ms;
    for (;;) {
      await this.settle();
      const [next] = [...this.#timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > end) break;
      this.#timers.delete(next);
      this.now = Math.max(this.now, next.at);
      next.callback();
    }
    this.now = end;
  }
}
