import type { Live } from './contract';
import { sameJson } from './equality';

export type Topic =
  | 'account'
  | 'status'
  | 'queue'
  | 'outbox'
  | 'stranded'
  /** Which sessions exist, and when each was activated or ended. */
  | 'timeline'
  /** Any title, address or notes. Only a search listens, so a keystroke stays cheap. */
  | 'text'
  | `session:${string}`
  | `photos:${string}`
  | `progress:${string}`;

/** Records say which topics they changed, and live values recompute only for theirs. */
export class Topics {
  private readonly versions = new Map<Topic, number>();
  private readonly listeners = new Map<Topic, Set<() => void>>();
  private readonly touched = new Set<Topic>();

  /** Listeners hear once, after the current burst of changes. */
  touch(...topics: Topic[]) {
    if (this.touched.size === 0)
      void Promise.resolve().then(() => this.notify());
    for (const topic of topics) {
      this.versions.set(topic, (this.versions.get(topic) ?? 0) + 1);
      this.touched.add(topic);
    }
  }

  live<Value>(
    topics: Topic[],
    compute: () => Value,
    same: (a: Value, b: Value) => boolean = sameJson,
  ): Live<Value> {
    let last: { version: number; value: Value } | null = null;
    return {
      get: () => {
        const version = topics.reduce(
          (sum, topic) => sum + (this.versions.get(topic) ?? 0),
          0,
        );
        if (last?.version !== version) {
          const value = compute();
          last = {
            version,
            value: last && same(last.value, value) ? last.value : value,
          };
        }
        return last.value;
      },
      subscribe: (listener) => this.subscribe(topics, listener),
    };
  }

  subscribe(topics: Topic[], listener: () => void) {
    const own = () => listener();
    for (const topic of topics)
      this.listeners.set(
        topic,
        (this.listeners.get(topic) ?? new Set()).add(own),
      );
    return () =>
      topics.forEach((topic) => this.listeners.get(topic)?.delete(own));
  }

  private notify() {
    const due = new Set(
      [...this.touched].flatMap((topic) => [
        ...(this.listeners.get(topic) ?? []),
      ]),
    );
    this.touched.clear();
    due.forEach((listener) => listener());
  }
}
