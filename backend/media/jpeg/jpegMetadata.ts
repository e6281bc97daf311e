import { exifHasGps } from './exifHasGps';
import type { JpegLayout, Segment } from './jpegSegments';

const COMMENT = 0xfe;
const PHOTOSHOP = 0xed;
const EXIF_HEADER = 'Exif\0\0';
const MAX_EXIF_BLOCKS = 16;

const xmpPlace =
  /Latitude|Longitude|:(?:GPS[a-z]{3}|Location|Sublocation|Country|City\b|State\b)/i;
// eslint-disable-next-line no-control-regex -- IPTC's tags for a place are control bytes
const iptcPlace = /\x1c\x02[\x1a\x1b\x5a\x5c\x5f\x64\x65]/;
// A motion photo's video has tags of its own, and Samsung appends the network's country.
const trailerWithPlace = /ftyp(?:mp4|iso|qt)|MCC_Data/;

const isMetadata = ({ marker }: Segment) =>
  (marker >= 0xe0 && marker <= 0xef) || marker === COMMENT;

const colourSignatures = new Map([
  [0xe0, /^JFIF/],
  [0xe2, /^ICC_PROFILE/],
  [0xee, /^Adobe/],
]);

const describesColour = ({ marker, bytes }: Segment) =>
  colourSignatures.get(marker)?.test(bytes.toString('latin1', 4, 16));

// Embedded pictures bring their own EXIF, so every block counts, wherever it lies.
const hasGpsAnywhere = (metadata: Buffer) => {
  let at = metadata.indexOf(EXIF_HEADER);
  for (let blocks = 1; at >= 0; blocks += 1) {
    const exif = metadata.subarray(at + EXIF_HEADER.length);
    if (blocks > MAX_EXIF_BLOCKS || exifHasGps(exif)) return true;
    at = metadata.indexOf(EXIF_HEADER, at + 1);
  }
  return false;
};

export const carriesLocation = ({ segments, trailer }: JpegLayout) => {
  const metadata = segments.filter(isMetadata);
  const all = Buffer.concat([...metadata.map(({ bytes }) => bytes), trailer]);
  return (
    hasGpsAnywhere(all) ||
    xmpPlace.test(all.toString('latin1')) ||
    trailerWithPlace.test(trailer.toString('latin1')) ||
    metadata.some(
      ({ marker, bytes }) =>
        marker === PHOTOSHOP && iptcPlace.test(bytes.toString('latin1')),
    )
  );
};

/** The same pixels, not compressed again, with nothing but what their colours need. */
export const withoutMetadata = ({ segments }: JpegLayout) =>
  Buffer.concat(
    segments
      .filter((segment) => !isMetadata(segment) || describesColour(segment))
      .map(({ bytes }) => bytes),
  );
