import { crc32 } from 'node:zlib';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { photos } from '../../../backend/db/models/photos';
import { sha256, tinyJpeg } from '../../support/jpegs';
import { createSession, uploadPhoto } from '../../support/records';
import { withServer } from '../../support/withServer';

const world = withServer();
const plain = await tinyJpeg(1, 240, 160);
const pixels = (jpeg: Buffer) => sharp(jpeg).raw().toBuffer();

/** Sends a picture as both photo and thumbnail, and fetches every size. */
const roundTrip = async (photo: Buffer) => {
  const { id } = await createSession(world.owner);
  const record = await uploadPhoto(world.owner, id, {
    photo,
    thumbnail: photo,
  });
  const [original, thumbnail, preview] = await Promise.all(
    ['original', 'thumbnail', 'preview'].map(
      async (size) => (await world.owner.get(record.urls[size])).bytes,
    ),
  );
  const [row] = await world.server.services.db
    .select()
    .from(photos)
    .where(eq(photos.id, record.id));
  expect(row).toMatchObject({
    sha256: sha256(photo),
    bytes: original.length,
    crc32: crc32(original),
  });
  return {
    record,
    original,
    thumbnail,
    preview,
    all: [original, thumbnail, preview],
  };
};

const segment = (marker: number, content: string) => {
  const head = Buffer.from([0xff, marker, 0, 0]);
  head.writeUInt16BE(content.length + 2, 2);
  return Buffer.concat([head, Buffer.from(content, 'latin1')]);
};
const spliced = (offset: number, extra: Buffer, jpeg = plain) =>
  Buffer.concat([jpeg.subarray(0, offset), extra, jpeg.subarray(offset)]);
const xmp = (content: string) =>
  segment(0xe1, `http://ns.adobe.com/xap/1.0/\0${content}`);
const exif = (hex: string) =>
  segment(
    0xe1,
    `Exif\0\0${Buffer.from(hex.replaceAll(' ', ''), 'hex').toString('latin1')}`,
  );
const gps = {
  IFD0: { Artist: 'SECRET' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 0/1 54/1' },
};
const tagged = await sharp(plain).withExif(gps).jpeg().toBuffer();

describe('a picture with no location or rotation', async () => {
  const pictures = {
    progressive: await sharp(plain).jpeg({ progressive: true }).toBuffer(),
    greyscale: await sharp(plain).toColourspace('b-w').jpeg().toBuffer(),
    CMYK: await sharp(plain).toColourspace('cmyk').jpeg().toBuffer(),
    'camera EXIF': await sharp(plain)
      .withExif({ IFD0: { Make: 'Camera' } })
      .jpeg()
      .toBuffer(),
    'an empty GPS directory': spliced(
      2,
      exif('4d4d002a 00000008 0001 8825 0004 00000001 0000001a 00000000 0000'),
    ),
    'other XMP': spliced(2, xmp('<a xmp:Rating="5"/>')),
    'a second picture': Buffer.concat([plain, plain]),
    'the zeroed scan settings that some phones write': Buffer.from(
      plain.toString('hex').replace(/(ffda000c\w{14})003f00/, '$1000000'),
      'hex',
    ),
    'stray bytes between segments': spliced(
      plain.indexOf('ffc0', 0, 'hex'),
      Buffer.from('junk'),
    ),
  };

  test.each(Object.keys(pictures))(
    'is stored byte for byte: %s',
    async (kind) => {
      const { original, thumbnail, preview } = await roundTrip(pictures[kind]);
      expect([original, thumbnail]).toEqual([pictures[kind], pictures[kind]]);
      expect(await sharp(preview).metadata()).toMatchObject({
        format: 'jpeg',
        width: 240,
        height: 160,
      });
    },
  );
});

describe('a picture that says where it was taken', async () => {
  const pictures = {
    EXIF: tagged,
    'big-endian EXIF': spliced(
      2,
      exif(
        `4d4d002a 00000008 0001 8825 0004 00000001 0000001a 00000000 0001 0002 0005 00000003 00000028 ${Buffer.from('SECRET').toString('hex')}`,
      ),
    ),
    'EXIF that cannot be read': spliced(2, segment(0xe1, 'Exif\0\0SECRET')),
    'progressive, with EXIF': await sharp(plain)
      .withExif(gps)
      .jpeg({ progressive: true })
      .toBuffer(),
    'XMP coordinates': spliced(2, xmp('<a exif:GPSLatitude="SECRET"/>')),
    "a drone's XMP": spliced(2, xmp('<a drone-dji:Longitude="SECRET"/>')),
    'an XMP city': spliced(2, xmp('<photoshop:City>SECRET</photoshop:City>')),
    'XMP after the pixels': spliced(
      plain.length - 2,
      xmp('<a exif:GPSLatitude="SECRET"/>'),
    ),
    IPTC: spliced(
      2,
      segment(
        0xed,
        'Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\x0b\x1c\x02\x5a\0\x06SECRET',
      ),
    ),
    'a second picture': Buffer.concat([plain, tagged]),
    'a motion video': Buffer.concat([
      plain,
      Buffer.from('\0\0\0\x18ftypmp42 SECRET'),
    ]),
  };

  test.each(Object.keys(pictures))(
    'keeps its pixels and loses its place in every size: %s',
    async (kind) => {
      const { original, all } = await roundTrip(pictures[kind]);
      expect(pictures[kind].includes('SECRET')).toBe(true);
      for (const served of all)
        expect(served.toString('latin1')).not.toMatch(/SECRET|Exif|ns\.adobe/);
      expect(
        (await pixels(original)).equals(await pixels(pictures[kind])),
      ).toBe(true);
    },
  );

  test('keeps its colour profile', async () => {
    const wide = await sharp(plain)
      .withIccProfile('p3')
      .withExif(gps)
      .jpeg()
      .toBuffer();
    const { original } = await roundTrip(wide);
    const [sent, stored] = await Promise.all(
      [wide, original].map((jpeg) => sharp(jpeg).metadata()),
    );
    expect([stored.icc?.length, stored.exif]).toEqual([
      sent.icc.length,
      undefined,
    ]);
  });
});

// How a sensor would have recorded the upright picture under each EXIF orientation.
const recorded = {
  2: [0, true],
  3: [180],
  4: [180, true],
  5: [270, true],
  6: [270],
  7: [90, true],
  8: [90],
};

test.each(Object.keys(recorded))(
  'a picture with orientation %s is upright in every size',
  async (orientation) => {
    const [angle, mirrored = false] = recorded[orientation];
    const turned = await sharp(await sharp(plain).flop(mirrored).toBuffer())
      .rotate(angle)
      .toBuffer();
    const photo = await sharp(turned)
      .withExif(gps)
      .withMetadata({ orientation: Number(orientation) })
      .jpeg()
      .toBuffer();
    const { record, all } = await roundTrip(photo);
    expect(record).toMatchObject({ width: 240, height: 160 });
    for (const served of all) {
      const { width, exif } = await sharp(served).metadata();
      expect([width, exif]).toEqual([240, undefined]);
      const topLeft = (await pixels(served)).subarray(0, 3);
      expect(Math.min(...topLeft)).toBeGreaterThan(240);
    }
  },
);

test.each([
  [1800, 2400, 1200, 1600],
  [4000, 3000, 1600, 1200],
  [2401, 3201, 1200, 1600],
  [4799, 3, 1600, 1],
  [4000, 1, 1600, 1],
  [6400, 1600, 1600, 400],
])(
  'the preview of %i by %i is 1600 px on its long edge',
  async (sentWidth, sentHeight, width, height) => {
    const { preview } = await roundTrip(
      await tinyJpeg(2, sentWidth, sentHeight),
    );
    expect(await sharp(preview).metadata()).toMatchObject({ width, height });
  },
);

test.each([
  ['p3', true],
  ['cmyk', false],
])(
  'the preview of a picture with a %s profile shows the same colours',
  async (profile, keepsProfile) => {
    const photo = await sharp(plain).withIccProfile(profile).jpeg().toBuffer();
    const { preview } = await roundTrip(photo);
    const [sent, shown] = await Promise.all([photo, preview].map(pixels));
    for (const channel of [-3, -2, -1])
      expect(Math.abs(shown.at(channel) - sent.at(channel))).toBeLessThan(4);
    const { space, hasProfile } = await sharp(preview).metadata();
    expect([space, hasProfile]).toEqual(['srgb', keepsProfile]);
  },
);
