import { HOUR } from '@work-photos/shared/durations';
import { isSigned, sign } from '../auth/signature';
import type { Services } from '../boot/services';

const PURPOSE = 'link';

/** Opens one link's photos for an hour, and only while that link is live. One serves a whole page. */
export const issueLinkPass = ({ secret, now }: Services, linkId: string) => {
  const claim = `${linkId}.${now() + HOUR}`;
  return `${claim}.${sign(secret, PURPOSE, claim)}`;
};

/** The link that a pass was issued for, or null if it is forged or its hour is over. */
export const linkIdOfPass = ({ secret, now }: Services, pass: string) => {
  const [linkId = '', expiry = '', ...signature] = pass.split('.');
  const valid =
    Number(expiry) > now() &&
    isSigned(secret, PURPOSE, `${linkId}.${expiry}`, signature.join('.'));
  return valid ? linkId : null;
};
