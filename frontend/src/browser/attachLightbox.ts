import { sharedPhotoPath } from '@work-photos/shared/sharePaths';
import { photoIdOf } from './readSlides';

const FIRST_PHOTOS = 8;

/** Opens a tapped tile in the lightbox, as one step of history so that Back closes it. */
export const attachLightbox = (
  rows: HTMLElement,
  loadMore: () => Promise<void>,
) => {
  const tiles = rows.getElementsByTagName('a');
  const loadLightbox = () => import('./lightbox/showLightbox');

  // Read only once the lightbox is in, since Back may be pressed while it loads.
  const followHistory = async () => {
    const { showLightbox } = await loadLightbox();
    const index: unknown = history.state;
    showLightbox(
      typeof index === 'number' && index < tiles.length
        ? { rows, loadMore, firstIndex: index }
        : null,
    );
  };

  // A reloaded page starts with the lightbox closed.
  history.replaceState(null, '');
  addEventListener('popstate', () => void followHistory());

  rows.addEventListener('click', (event) => {
    const tile = event.target instanceof Element && event.target.closest('a');
    if (!tile || event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    if (history.state !== null) return;
    // The preview travels while the lightbox starts.
    new Image().src = sharedPhotoPath(
      rows.dataset.pass ?? '',
      photoIdOf(tile),
      'preview',
    );
    history.pushState([...tiles].indexOf(tile), '');
    followHistory().catch(() => location.replace(tile.href));
  });

  const firstPhotos = [...rows.querySelectorAll('img')].slice(0, FIRST_PHOTOS);
  Promise.allSettled(firstPhotos.map((image) => image.decode()))
    .then(loadLightbox)
    // Without the lightbox, a tap opens the photo itself.
    .catch(() => {});
};
