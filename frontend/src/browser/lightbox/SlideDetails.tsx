import { useState } from 'react';
import type { PhotoSlide } from '../readSlides';
import classes from './lightbox.module.css';

const LONG_CAPTION = 120;

export const SlideDetails = ({ photo }: { photo: PhotoSlide }) => {
  const [expanded, setExpanded] = useState(false);
  const long = photo.caption.length > LONG_CAPTION;
  return (
    <div className={classes.details}>
      {photo.caption && (
        <p
          dir="auto"
          className={long && !expanded ? classes.clipped : undefined}
        >
          {photo.caption}
        </p>
      )}
      <p className={classes.time}>
        {photo.time}
        {long && (
          <button
            type="button"
            aria-expanded={expanded}
            onClick={() => setExpanded(!expanded)}
          >
            {expanded ? 'Less' : 'More'}
          </button>
        )}
      </p>
    </div>
  );
};
