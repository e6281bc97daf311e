import { attachLightbox } from './attachLightbox';
import { followNextPage } from './followNextPage';
import { keepPhotosLoading } from './keepPhotosLoading';

const rows = document.querySelector<HTMLElement>('.rows');

if (rows) {
  keepPhotosLoading(rows);
  attachLightbox(rows, followNextPage(rows));
}
