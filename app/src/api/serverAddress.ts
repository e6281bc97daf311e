import { isLocalAddress } from '@work-photos/shared/rules/localAddress';
import { z } from 'zod';

const addressParts =
  /^(?:(https?):\/\/)?(\[[0-9a-f:]+\]|[\p{L}\p{N}._-]+)(:\d{1,5})?(?:[/?#]\S*)?$/u;

/**
 * A server's origin from what a person types or pastes. With no scheme, a local
 * address gets HTTP and any other gets HTTPS.
 */
export const serverAddressField = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter your server's address")
  .regex(
    addressParts,
    'Enter an address such as photos.example.com or 192.168.1.20:4780',
  )
  .transform((typed) => {
    const [, scheme, host, port = ''] = addressParts.exec(typed) ?? [];
    const fittingScheme = isLocalAddress(`http://${host}`) ? 'http' : 'https';
    return `${scheme ?? fittingScheme}://${host}${port}`;
  })
  .refine(
    (url) => url.startsWith('https:') || isLocalAddress(url),
    'Use https:// for this address, or your password would cross the internet unprotected',
  );
