import { retryDelay } from '@work-photos/shared/rules/backoff';
import type { Clock } from '../../device/ports';

/** Backoff by timer and not by time of day, which a clock that jumps would upset. */
export class RetryTimers {
  private readonly cancels = new Map<string, () => void>();

  constructor(
    private readonly clock: Clock,
    private readonly onDue: () => void,
  ) {}

  wait(key: string, attempts: number) {
    this.clear(key);
    const cancel = this.clock.after(retryDelay(attempts), () => {
      this.cancels.delete(key);
      this.onDue();
    });
    this.cancels.set(key, cancel);
  }

  isWaiting(key: string) {
    return this.cancels.has(key);
  }

  clear(key: string) {
    this.cancels.get(key)?.();
    this.cancels.delete(key);
  }

  clearAll() {
    for (const key of [...this.cancels.keys()]) this.clear(key);
  }
}
