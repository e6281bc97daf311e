import { SECOND } from '@work-photos/shared/durations';
import pLimit from 'p-limit';
import type { Settings } from '../../config/settings';

/** An upload is read into memory only inside one of these slots, however many wait. */
export const inCheckSlot = pLimit(2);

// Each decoder that has run at once keeps some 45 MB, which the embedded database cannot spare.
const DECODERS = { embedded: 4, postgres: 5 };

export const inDecoderSlot = pLimit(DECODERS.embedded);

/** Previews that no one waits for queue here, and leave a decoder free for an upload or a viewer. */
export const inBacklogSlot = pLimit(1);

const widenBacklog = () => {
  inBacklogSlot.concurrency = inDecoderSlot.concurrency - 1;
};

export const fitDecodersToDatabase = ({ databaseUrl }: Settings) => {
  inDecoderSlot.concurrency = DECODERS[databaseUrl ? 'postgres' : 'embedded'];
  widenBacklog();
};

const FIRST_SCREEN = 2 * SECOND;
let firstScreenTimer: NodeJS.Timeout | undefined;

/** While a link's first photos load, the backlog keeps to one decoder and leaves the other cores to the client. */
export const makeWayForViewer = () => {
  inBacklogSlot.concurrency = 1;
  clearTimeout(firstScreenTimer);
  firstScreenTimer = setTimeout(widenBacklog, FIRST_SCREEN).unref();
};
