import { siteDateAndTime } from '@work-photos/shared/format/siteTime';
import type { ShareLink } from '@work-photos/shared/schemas/link';
import { device } from '../../device/device';

export const describeExpiry = ({ expiresAt }: ShareLink) => {
  const zone = device.clock.timeZone();
  return expiresAt
    ? `Expires ${siteDateAndTime(expiresAt, zone, ', ')}`
    : 'Never expires';
};
