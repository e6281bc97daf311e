export interface Segment {
  marker: number;
  /** From its marker on. A scan includes the compressed pixels that follow it. */
  bytes: Buffer;
}

export interface JpegLayout {
  segments: Segment[];
  /** What follows the picture's end: a second picture, a video or a vendor's data. */
  trailer: Buffer;
}

const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
// Real files have a few dozen, and each one costs memory here.
const MAX_SEGMENTS = 10_000;

const isRestart = (marker: number) => marker >= 0xd0 && marker <= 0xd7;

const nextMarkerAt = (jpeg: Buffer, from: number) => {
  let at = jpeg.indexOf(0xff, from);
  for (; at >= 0 && at + 1 < jpeg.length; at = jpeg.indexOf(0xff, at + 1)) {
    const marker = jpeg.readUInt8(at + 1);
    if (marker > 1 && marker !== 0xff && !isRestart(marker)) return at;
  }
  return null;
};

/** Splits a JPEG at its markers. Null if it lacks a JPEG's beginning or end. */
export const jpegSegments = (jpeg: Buffer): JpegLayout | null => {
  if (jpeg[0] !== 0xff || jpeg[1] !== START_OF_IMAGE) return null;
  const segments = [{ marker: START_OF_IMAGE, bytes: jpeg.subarray(0, 2) }];
  let at = nextMarkerAt(jpeg, 2);
  while (at !== null && segments.length < MAX_SEGMENTS) {
    const marker = jpeg.readUInt8(at + 1);
    if (marker === END_OF_IMAGE) {
      segments.push({ marker, bytes: jpeg.subarray(at, at + 2) });
      return { segments, trailer: jpeg.subarray(at + 2) };
    }
    if (at + 4 > jpeg.length) break;
    const declaredEnd = at + 2 + jpeg.readUInt16BE(at + 2);
    const next = nextMarkerAt(jpeg, declaredEnd);
    const end = marker === START_OF_SCAN && next ? next : declaredEnd;
    segments.push({ marker, bytes: jpeg.subarray(at, end) });
    at = next;
  }
  return null;
};
