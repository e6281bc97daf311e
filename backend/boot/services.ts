import type { Settings } from '../config/settings';
import type { Database } from '../db/database';
import type { MediaStore } from '../media/mediaStore';
import type { Log } from './log';
import type { RunningWork } from './runningWork';

/** All that the server's logic may reach. */
export interface Services {
  settings: Settings;
  db: Database;
  /** The only clock, in epoch milliseconds. */
  now(this: void): number;
  secret: Buffer;
  /** Changes when the server is restored from a backup. */
  epoch: string;
  media: MediaStore;
  log: Log;
  running: RunningWork;
}
