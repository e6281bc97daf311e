import { z } from 'zod';
import { ServerClock } from '../../api/ServerClock';
import type { Device } from '../../device/ports';
import { bestEffort } from '../bestEffort';
import { OrderedWriter } from './OrderedWriter';
import { Shelf } from './Shelf';

const installRecord = z.object({
  deviceId: z.string(),
  sequence: z.number(),
  clockOffsetMs: z.number(),
  serverUrl: z.string().nullable(),
  /** Accounts that were deleted, until nothing of them is left on the device. */
  deletedUserIds: z.array(z.string()),
});
type InstallRecord = z.infer<typeof installRecord>;

/** What this installation remembers whoever is signed in, and its writers to the two stores. */
export class Install {
  readonly clock: ServerClock;

  private constructor(
    readonly device: Device,
    readonly work: OrderedWriter,
    private readonly shelf: Shelf<InstallRecord>,
    public record: InstallRecord,
    readonly cache = new OrderedWriter(device.cache),
  ) {
    this.clock = new ServerClock(
      device.clock,
      record.clockOffsetMs,
      (clockOffsetMs) => {
        void bestEffort(this.update({ clockOffsetMs }));
      },
    );
  }

  static async open(device: Device) {
    const work = new OrderedWriter(device.work);
    const shelf = new Shelf(work, 'install', installRecord);
    const record = (await shelf.read('record')) ?? {
      deviceId: device.newId(),
      sequence: 0,
      clockOffsetMs: 0,
      serverUrl: null,
      deletedUserIds: [],
    };
    return new Install(device, work, shelf, record);
  }

  update(changes: Partial<InstallRecord>) {
    this.record = { ...this.record, ...changes };
    return this.shelf.save('record', this.record);
  }

  /** The server ignores a number that it has seen, so the clock keeps them new even if this write is lost. */
  nextSequence() {
    const sequence = Math.max(
      this.record.sequence + 1,
      Math.floor(this.device.clock.now()),
    );
    void bestEffort(this.update({ sequence }));
    return sequence;
  }
}

export const userKey = (userId: string, kind = '') => `user/${userId}/${kind}`;
