import type { TextStore } from '../../device/ports';
import { bestEffort } from '../bestEffort';

interface Write {
  /** Read when the write's turn comes; undefined removes the key. */
  value: () => unknown;
  done: Promise<void>;
}

/** Writes JSON one key at a time, in order. Writes to a key that is still waiting become one. */
export class OrderedWriter {
  private readonly waiting = new Map<string, Write>();
  private tail: Promise<void> = Promise.resolve();

  constructor(readonly store: TextStore) {}

  write(key: string, value: () => unknown) {
    const write = this.waiting.get(key) ?? this.enqueue(key, value);
    write.value = value;
    return write.done;
  }

  /** Resolves when every write so far has ended, well or not. */
  settled() {
    return this.tail;
  }

  private enqueue(key: string, value: () => unknown) {
    const write: Write = {
      value,
      done: this.tail.then(() => {
        this.waiting.delete(key);
        const latest = write.value();
        return latest === undefined
          ? this.store.remove(key)
          : this.store.write(key, JSON.stringify(latest));
      }),
    };
    this.waiting.set(key, write);
    this.tail = bestEffort(write.done);
    return write;
  }
}
