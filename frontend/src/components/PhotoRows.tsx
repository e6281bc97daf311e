import { linkPaths } from '@work-photos/shared/sharePaths';
import { PhotoTile, shapeOf, type TilePhoto } from './PhotoTile';

export interface PhotoRowsProps {
  token: string;
  pass: string;
  timeZone: string;
  photos: TilePhoto[];
  /** Of the whole link, and on the pages before this one. */
  photoCount: number;
  earlierCount: number;
}

export const BELOW_THE_FOLD = 'below-the-fold';

const MOST_ON_A_SCREEN = 48;
const MOST_SHOWN_LARGE = 4;
const FEW = 12;
const MOST_IN_A_ROW = 10;
const PANORAMA_RATIO = 2.4;

export const PhotoRows = (props: PhotoRowsProps) => {
  const { token, pass, timeZone, photos, photoCount, earlierCount } = props;
  const paths = linkPaths(token);
  const large = photoCount <= MOST_SHOWN_LARGE;
  const last = photos.at(-1);
  const fold = Math.min(MOST_ON_A_SCREEN, photos.length - 1);
  return (
    <div
      className="rows"
      data-few={photoCount <= FEW || undefined}
      data-large={large || undefined}
      data-token={token}
      data-pass={pass}
      data-count={photoCount}
      data-earlier={earlierCount}
    >
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          id={index === fold ? BELOW_THE_FOLD : undefined}
          photo={photo}
          number={earlierCount + index + 1}
          href={paths.photo(photo.id)}
          pass={pass}
          timeZone={timeZone}
          urgent={index === 0}
          large={large || photo.width > photo.height * PANORAMA_RATIO}
        />
      ))}
      {/* Unseen tiles fill the last row, so that it is as tall as the others. */}
      {last &&
        !large &&
        Array.from({ length: MOST_IN_A_ROW }, (_, index) => (
          <i key={index} style={shapeOf(last)} />
        ))}
    </div>
  );
};
