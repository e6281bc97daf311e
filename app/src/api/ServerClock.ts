import type { Clock } from '../device/ports';

/** The server's time, as best this device can tell. Every stamp comes from here. */
export class ServerClock {
  constructor(
    readonly device: Clock,
    private offsetMs: number,
    private readonly onCorrected: (offsetMs: number) => void,
  ) {}

  now() {
    return this.correct(this.device.now());
  }

  correct(deviceTime: number) {
    return deviceTime + this.offsetMs;
  }

  /** The server read its clock between `sentAt` and now, so the offset moves only if it lies outside that span. */
  learn(serverTime: number, sentAt: number) {
    const least = serverTime - this.device.now();
    const offsetMs = Math.max(
      least,
      Math.min(this.offsetMs, serverTime - sentAt),
    );
    if (offsetMs === this.offsetMs) return;
    this.offsetMs = offsetMs;
    this.onCorrected(offsetMs);
  }
}
