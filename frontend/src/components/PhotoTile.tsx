import { siteDateAndTime } from '@work-photos/shared/format/siteTime';
import { sharedPhotoPath } from '@work-photos/shared/sharePaths';
import type { CSSProperties } from 'react';

export interface TilePhoto {
  id: string;
  width: number;
  height: number;
  caption: string;
  takenAt: Date;
}

interface PhotoTileProps {
  id?: string;
  photo: TilePhoto;
  number: number;
  href: string;
  pass: string;
  timeZone: string;
  /** The first photo, which the browser should fetch before anything else. */
  urgent: boolean;
  /** Shown too large for a thumbnail, which then only stands in until the preview arrives. */
  large: boolean;
}

/** The stylesheet sizes a tile from `--ratio`, so rows are laid out before any photo arrives. */
export const shapeOf = (
  photo: TilePhoto,
): CSSProperties & { '--ratio': string } => ({
  '--ratio': (photo.width / photo.height).toPrecision(4),
});

export const PhotoTile = (props: PhotoTileProps) => {
  const { photo, number, href, pass, timeZone, urgent, large } = props;
  const thumbnail = sharedPhotoPath(pass, photo.id, 'thumbnail');
  return (
    <a
      id={props.id}
      href={href}
      style={shapeOf(photo)}
      data-time={siteDateAndTime(photo.takenAt, timeZone)}
    >
      <img
        src={thumbnail}
        srcSet={large ? sharedPhotoPath(pass, photo.id, 'preview') : undefined}
        style={large ? { backgroundImage: `url(${thumbnail})` } : undefined}
        alt={`Photo ${number}`}
        width={photo.width}
        height={photo.height}
        loading={urgent ? 'eager' : 'lazy'}
        fetchPriority={urgent ? 'high' : undefined}
      />
      {photo.caption.trim() && <span dir="auto">{photo.caption}</span>}
    </a>
  );
};
