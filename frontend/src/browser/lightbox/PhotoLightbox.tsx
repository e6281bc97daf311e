import { useState } from 'react';
import { Lightbox } from 'yet-another-react-lightbox';
import Download from 'yet-another-react-lightbox/plugins/download';
import Zoom from 'yet-another-react-lightbox/plugins/zoom';
import 'yet-another-react-lightbox/styles.css';
import { readSlides, type PhotoSlide } from '../readSlides';
import classes from './lightbox.module.css';
import { SharpeningPhoto } from './SharpeningPhoto';
import { SlideDetails } from './SlideDetails';

export interface PhotoLightboxProps {
  rows: HTMLElement;
  firstIndex: number;
  loadMore: () => Promise<void>;
}

const plugins = [Download, Zoom];
const LOOK_AHEAD = 10;

export const PhotoLightbox = (props: PhotoLightboxProps) => {
  const { rows, firstIndex, loadMore } = props;
  const [slides, setSlides] = useState(() => readSlides(rows));
  const [index, setIndex] = useState(firstIndex);
  const [zoomed, setZoomed] = useState(false);
  const [sharpIds, setSharpIds] = useState<ReadonlySet<string>>(new Set());
  const current = slides[index];
  const number = Number(rows.dataset.earlier) + index + 1;
  const count = Number(rows.dataset.count);

  const view = (viewed: number) => {
    setIndex(viewed);
    if (viewed < slides.length - LOOK_AHEAD) return;
    void loadMore().then(() => {
      const all = readSlides(rows);
      setSlides((known) => (all.length > known.length ? all : known));
    });
  };

  const renderPhoto = (photo: PhotoSlide, offset: number) => {
    // On a slow connection, neighbours would take two thirds of it from the photo in view.
    const inTurn = offset === 0 || sharpIds.has(current?.id ?? '');
    const wanted = offset === 0 && zoomed ? 'original' : 'preview';
    return (
      <SharpeningPhoto
        photo={photo}
        pass={rows.dataset.pass ?? ''}
        size={inTurn || sharpIds.has(photo.id) ? wanted : 'thumbnail'}
        onSharp={() => setSharpIds((ids) => new Set(ids).add(photo.id))}
      />
    );
  };

  return (
    <Lightbox
      open
      close={() => history.back()}
      className={classes.lightbox}
      slides={slides}
      index={index}
      plugins={plugins}
      carousel={{ finite: true, preload: 1, padding: 0, spacing: 16 }}
      animation={{ fade: 120, swipe: 300 }}
      controller={{ closeOnPullDown: true }}
      toolbar={{ buttons: ['zoom', 'download', 'close'] }}
      zoom={{ maxZoomPixelRatio: 2, pinchZoomV4: true }}
      labels={{ Lightbox: 'Photo viewer' }}
      on={{
        view: (viewed) => view(viewed.index),
        zoom: ({ zoom }) => setZoomed(zoom > 1),
      }}
      render={{
        slide: ({ offset, slide }) => {
          const photo = slides.find(({ src }) => src === slide.src);
          return photo && renderPhoto(photo, offset);
        },
        controls: () => (
          <>
            <p className={classes.counter}>
              {`${number.toLocaleString('en-US')} / ${count.toLocaleString('en-US')}`}
            </p>
            {current && !zoomed && (
              <SlideDetails key={current.id} photo={current} />
            )}
          </>
        ),
      }}
    />
  );
};
