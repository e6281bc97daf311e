import { HOUR } from '@work-photos/shared/durations';
import { signedToken, unexpiredSubject } from '../auth/signedToken';
import type { Services } from '../boot/services';

/** Opens one link's photos for an hour, and only while that link is live. One serves a whole page. */
export const issueLinkPass = ({ secret, now }: Services, linkId: string) =>
  signedToken(secret, 'link', linkId, now() + HOUR);

/** The link that a pass was issued for, or null if it is forged or its hour is over. */
export const linkIdOfPass = (services: Services, pass: string) =>
  unexpiredSubject(services, 'link', pass);
