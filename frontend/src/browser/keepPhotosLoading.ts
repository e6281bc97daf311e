import { linkPaths } from '@work-photos/shared/sharePaths';
import { fetchFromLink } from './fetchFromLink';

const withPass = (url: string, pass: string) =>
  url.replace(/\/shared\/[^/]+/, `/shared/${pass}`);

/** When a photo fails, because its hour is over or the signal dropped, gets a fresh pass and tries once more. */
export const keepPhotosLoading = (rows: HTMLElement) => {
  const retried = new WeakSet<HTMLImageElement>();
  const hasFailed = (image: HTMLImageElement) =>
    image.complete && !image.naturalWidth;
  let renewing = false;

  const renew = async () => {
    if (renewing) return;
    renewing = true;
    const pass = await fetchFromLink(linkPaths(rows.dataset.token ?? '').pass);
    renewing = false;
    rows.dataset.pass = pass;
    for (const image of document.images) {
      if (image.naturalWidth) continue;
      if (hasFailed(image)) retried.add(image);
      if (image.srcset) image.srcset = withPass(image.srcset, pass);
      image.src = withPass(image.src, pass);
    }
  };

  document.addEventListener(
    'error',
    ({ target }) => {
      if (target instanceof HTMLImageElement && !retried.has(target))
        void renew();
    },
    { capture: true },
  );
  // A photo can fail before this script arrives.
  if ([...document.images].some(hasFailed)) void renew();
};
