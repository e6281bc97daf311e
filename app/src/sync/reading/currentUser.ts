import { ACCOUNT } from '../records/edits';
import type { Records } from '../records/openRecords';

export const currentUser = ({ cache, outbox }: Records) => ({
  ...cache.user,
  keepLocalCopy:
    outbox.latest(ACCOUNT, 'keepLocalCopy')?.value ?? cache.user.keepLocalCopy,
});
