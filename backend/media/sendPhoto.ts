import { pipeline } from 'node:stream/promises';
import { Refusal } from '@work-photos/shared/errors';
import type { PhotoSize } from '@work-photos/shared/protocol';
import type { Response } from 'express';
import type { Services } from '../boot/services';
import { previewOf } from './previews';

/** Sets the status and headers, and gives the bytes that they promise; null when there is no body. */
const answerRange = (response: Response, length: number, etag: string) => {
  const { req: request } = response;
  response.set({ 'Accept-Ranges': 'bytes', ETag: etag });
  if (request.fresh) {
    response.status(304);
    return null;
  }
  const sameFile = (request.get('If-Range') ?? etag) === etag;
  const ranges = sameFile && request.range(length, { combine: true });
  if (ranges === -1) {
    response.status(416).set('Content-Range', `bytes */${length}`);
    return null;
  }
  const part =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
      ? ranges[0]
      : undefined;
  const { start, end } = part ?? { start: 0, end: length - 1 };
  if (part)
    response
      .status(206)
      .set('Content-Range', `bytes ${start}-${end}/${length}`);
  response.setHeader('Content-Type', 'image/jpeg');
  response.setHeader('Content-Length', end - start + 1);
  return request.method === 'HEAD' ? null : { start, end };
};

/** Sends a stored photo to someone who has been found entitled to it. The caller sets the caching. */
export const sendPhoto = async (
  services: Services,
  response: Response,
  storageKey: string,
  size: PhotoSize,
) => {
  const { media } = services;
  const etag = `"${storageKey.slice(0, 8)}-${size}"`;
  if (size === 'original') {
    const length = await media.lengthOf(storageKey, size);
    if (length === null) throw new Refusal('photo_not_found');
    const range = answerRange(response, length, etag);
    if (!range) return void response.end();
    // Either the viewer left or the photo was deleted, and the cut connection says so.
    return pipeline(media.stream(storageKey, size, range), response).catch(
      () => {},
    );
  }

  // The small sizes go out in one write, which is much faster than a stream.
  const content = await (size === 'preview'
    ? previewOf(services, storageKey)
    : media.read(storageKey, size));
  if (!content) throw new Refusal('photo_not_found');
  const range = answerRange(response, content.length, etag);
  response.end(range && content.subarray(range.start, range.end + 1));
};
