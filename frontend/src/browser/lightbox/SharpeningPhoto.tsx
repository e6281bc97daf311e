import { photoSizes, type PhotoSize } from '@work-photos/shared/protocol';
import { sharedPhotoPath } from '@work-photos/shared/sharePaths';
import { useState } from 'react';
import type { PhotoSlide } from '../readSlides';
import classes from './lightbox.module.css';

interface LayerProps {
  src: string;
  alt: string;
  onLoad?: () => void;
}

// A renewed pass changes the address, which must not fetch a loaded photo again.
const Layer = ({ src, alt, onLoad }: LayerProps) => {
  const [firstSrc] = useState(src);
  return <img src={firstSrc} alt={alt} draggable={false} onLoad={onLoad} />;
};

interface SharpeningPhotoProps {
  photo: PhotoSlide;
  pass: string;
  size: PhotoSize;
  onSharp: () => void;
}

/** Stacks each size over the smaller one, so that the best picture so far is always in view. */
export const SharpeningPhoto = (props: SharpeningPhotoProps) => {
  const { photo, pass, size, onSharp } = props;
  const wanted = photoSizes.indexOf(size);
  const [best, setBest] = useState(wanted);
  if (wanted > best) setBest(wanted);
  return (
    <div
      className={classes.layers}
      style={{ maxWidth: photo.width, maxHeight: photo.height }}
    >
      <Layer src={photo.src} alt={photo.alt} />
      {photoSizes.slice(1, best + 1).map((layer) => (
        <Layer
          key={layer}
          src={sharedPhotoPath(pass, photo.id, layer)}
          alt=""
          onLoad={onSharp}
        />
      ))}
    </div>
  );
};
