const GPS_DIRECTORY = 0x8825;
const GPS_VERSION = 0;
const ENTRY_BYTES = 12;

/**
 * Whether EXIF data, from its TIFF header on, holds any GPS reading. It reads
 * tags and no values, so its cost is bounded whatever sizes the file claims.
 */
export const exifHasGps = (tiff: Buffer) => {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const littleEndian = tiff.toString('latin1', 0, 2) === 'II';
  const tagAt = (at: number) => view.getUint16(at, littleEndian);
  const entriesBehind = (pointerAt: number) => {
    const directory = view.getUint32(pointerAt, littleEndian);
    return Array.from(
      { length: view.getUint16(directory, littleEndian) },
      (_, index) => directory + 2 + index * ENTRY_BYTES,
    );
  };
  try {
    const gps = entriesBehind(4).find((at) => tagAt(at) === GPS_DIRECTORY);
    return (
      gps !== undefined &&
      entriesBehind(gps + 8).some((at) => tagAt(at) !== GPS_VERSION)
    );
  } catch {
    // What cannot be read cannot be cleared.
    return true;
  }
};
