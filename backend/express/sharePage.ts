import { linkPaths, sharedPhotoPath } from '@work-photos/shared/sharePaths';
import type { RequestHandler } from 'express';
import { renderSharePage } from '../../frontend/src/render';
import type { Services } from '../boot/services';
import { isVisit } from '../links/isVisit';
import { linkPageReader } from '../links/linkPageReader';
import { issueLinkPass } from '../links/linkPass';
import { viewCounter } from '../links/viewCounter';
import { makeWayForViewer } from '../media/jpeg/decoderSlots';
import { publicOrigin } from './publicOrigin';
import { sendPage } from './sendPage';

export const sharePage = (
  services: Services,
): RequestHandler<{ token: string }> => {
  const readPage = linkPageReader(services);
  const countView = viewCounter(services);

  return async (request, response) => {
    const { token } = request.params;
    // Mail apps add to the query, so anything unexpected there means the first page.
    const after = Number(/^\d{1,4}/.exec(String(request.query.after)) ?? 0);
    const { link, nextAfter, ...page } = await readPage(token, after);
    makeWayForViewer();
    const paths = linkPaths(token);
    const [cover] = page.photos;
    const pass = issueLinkPass(services, link.id);
    const html = renderSharePage({
      ...link,
      ...page,
      token,
      pass,
      coverUrl:
        cover &&
        publicOrigin(services, request) +
          sharedPhotoPath(pass, cover.id, 'preview'),
      nextPath: nextAfter ? `${paths.page}?after=${nextAfter}` : null,
    });
    sendPage(response, html);
    if (!after && isVisit(request)) countView(link.id);
  };
};
