import { Refusal } from '@work-photos/shared/errors';
import { sharedPhotoPath } from '@work-photos/shared/sharePaths';
import { create as contentDisposition } from 'content-disposition';
import { Router, type Request } from 'express';
import { z } from 'zod';
import type { Services } from '../boot/services';
import { archiveName } from '../links/fileNames';
import { issueLinkPass, linkIdOfPass } from '../links/linkPass';
import { listLinkFiles } from '../links/listLinkFiles';
import { liveLinkFinder } from '../links/liveLinkFinder';
import { sharedPhotoFinder } from '../links/sharedPhotoFinder';
import { TOKEN_PATTERN } from '../links/token';
import { sendPhoto } from '../media/sendPhoto';
import { idInPath, sizeInPath } from './parameters';
import { privateHeaders } from './sendPage';

const signedPath = sizeInPath.extend({ pass: z.string() });
const tokenInPath = z.object({ token: z.string() });
const underLink = (rest: string) => new RegExp(`^/s/${TOKEN_PATTERN}/${rest}$`);

/** Everything that a link serves but its page. Each request asks the database whether the link is live. */
export const shareDownloads = (services: Services) => {
  const { db, media } = services;
  const findSharedPhoto = sharedPhotoFinder(services);
  const linkByToken = liveLinkFinder(services, 'token');
  const linkById = liveLinkFinder(services, 'id');
  const linkOf = (request: Request) =>
    linkByToken(tokenInPath.parse(request.params).token);
  const storageKeyOf = async (linkId: string, photoId: string) => {
    const storageKey = await findSharedPhoto({ linkId, photoId });
    if (!storageKey) throw new Refusal('link_unavailable');
    return storageKey;
  };

  return Router()
    .get('/shared/:pass/:id/:size', async (request, response) => {
      const { pass, id, size } = signedPath.parse(request.params);
      const linkId = linkIdOfPass(services, pass);
      if (!linkId) throw new Refusal('link_unavailable');
      const storageKey = await storageKeyOf(linkId, id);
      if (size === 'original') {
        const link = await linkById(linkId);
        const [file] = await listLinkFiles(db, link, id);
        const type = 'download' in request.query ? 'attachment' : 'inline';
        const disposition = contentDisposition(file?.name, { type });
        response.set('Content-Disposition', disposition);
      }
      await sendPhoto(services, response.set(privateHeaders), storageKey, size);
    })

    .get(underLink('photos/(?<id>[^/]+)'), async (request, response) => {
      const { id } = idInPath.parse(request.params);
      const link = await linkOf(request);
      await storageKeyOf(link.id, id);
      const pass = issueLinkPass(services, link.id);
      const query = 'download' in request.query ? '?download' : '';
      response
        .set(privateHeaders)
        .redirect(sharedPhotoPath(pass, id, 'original') + query);
    })

    .get(underLink('pass'), async (request, response) => {
      const link = await linkOf(request);
      response
        .set(privateHeaders)
        .type('text')
        .end(issueLinkPass(services, link.id));
    })

    .get(underLink('download'), async (request, response) => {
      const link = await linkOf(request);
      const files = await listLinkFiles(db, link);
      // Loaded late, like the mailer: what is loaded slows every garbage collection.
      const { planArchive } = await import('../links/planArchive');
      const archive = await planArchive(files, link.timeZone);
      response.set({
        ...privateHeaders,
        'Cache-Control': 'private, no-store',
        'Content-Type': 'application/zip',
        'Content-Length': archive.length,
        'Content-Disposition': contentDisposition(archiveName(link)),
      });
      if (request.method === 'HEAD') return void response.end();
      // Checked before each photo, so that ending the link also ends a download under way.
      await archive.writeTo(response, async ({ id, bytes }) => {
        const storageKey = await storageKeyOf(link.id, id);
        const content = await media.read(storageKey, 'original');
        if (content?.length !== bytes)
          throw new Error(`The file of photo ${id} is missing or damaged`);
        return content;
      });
    });
};
