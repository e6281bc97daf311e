import { SECOND } from '@work-photos/shared/durations';
import { healthReply } from '@work-photos/shared/schemas/service';
import type { Device } from '../device/ports';
import { exchange, type Call, type Server } from './exchange';
import { OfflineError, ServerRefusal, TransferError } from './failures';

const healthCall = {
  method: 'GET',
  path: '/health',
  reply: healthReply,
  timeoutMs: 15 * SECOND,
} as const;

/**
 * Knows whether the server is in reach. A call that fails counts against the
 * work only when the server still answers; otherwise the device is offline.
 */
export class Connection {
  online: boolean;
  private closed = false;
  private suspensions = 0;
  private readonly calls = new Set<AbortController>();
  private probing: Promise<boolean> | null = null;
  private stopPolling = () => {};
  private readonly unsubscribes: (() => void)[];

  constructor(
    private readonly server: Server,
    private readonly device: Pick<Device, 'connected' | 'foreground' | 'clock'>,
    private readonly onChange: () => void,
  ) {
    this.online = device.connected.get();
    this.schedulePoll();
    this.unsubscribes = [
      device.connected.subscribe(() => {
        if (device.connected.get()) return void this.check();
        this.abortCalls();
        this.setOnline(false);
      }),
      device.foreground.subscribe(() => {
        if (device.foreground.get()) void this.check();
        else this.suspensions += 1;
      }),
    ];
  }

  async send<Reply>(call: Call<Reply>): Promise<Reply> {
    if (this.closed || !this.online) throw new OfflineError();
    const suspensions = this.suspensions;
    try {
      return await this.tracked(call);
    } catch (error) {
      const unavailable =
        error instanceof ServerRefusal && error.status === 503;
      if (!(error instanceof TransferError) && !unavailable) throw error;
      // The system may cut a suspended app's calls, which says nothing about the work.
      if (this.closed || !this.online || suspensions !== this.suspensions)
        throw new OfflineError();
      const stalledUpload =
        error instanceof TransferError && error.stalled && call.upload;
      throw stalledUpload || (await this.probe()) ? error : new OfflineError();
    }
  }

  /** Looks for the server now, if it is out of reach. */
  async check() {
    if (!this.online && !this.closed) await this.probe();
  }

  close() {
    this.closed = true;
    this.stopPolling();
    this.unsubscribes.forEach((unsubscribe) => unsubscribe());
    this.abortCalls();
  }

  private probe() {
    this.probing ??= this.tracked(healthCall)
      .then(
        () => true,
        () => false,
      )
      .then((reached) => {
        this.probing = null;
        this.setOnline(reached);
        return reached;
      });
    return this.probing;
  }

  private tracked<Reply>(call: Call<Reply>) {
    const abort = new AbortController();
    this.calls.add(abort);
    return exchange(this.server, call, abort).finally(() =>
      this.calls.delete(abort),
    );
  }

  private abortCalls() {
    this.calls.forEach((call) => call.abort());
  }

  private setOnline(online: boolean) {
    if (this.closed) return;
    const changed = online !== this.online;
    this.online = online;
    this.schedulePoll();
    if (changed) this.onChange();
  }

  // The device's own report can be stale, so even "no network" is checked now and then.
  private schedulePoll() {
    this.stopPolling();
    if (this.online) return;
    const delay = (this.device.connected.get() ? 3 : 30) * SECOND;
    this.stopPolling = this.device.clock.after(delay, () => void this.probe());
  }
}
