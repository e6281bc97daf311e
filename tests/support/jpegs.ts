import { createHash } from 'node:crypto';
import sharp from 'sharp';

export const sha256 = (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest('hex');

const colour = (seed: number) => `hsl(${(seed * 47) % 360} 55% 50%)`;

/** A small picture that differs with its seed, and has a white top-left corner to tell which way is up. */
export const tinyJpeg = (seed = 0, width = 96, height = 64) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 32 32" preserveAspectRatio="none">
        <rect width="32" height="32" fill="${colour(seed)}"/>
        <rect width="12" height="12" fill="white"/>
        ${[...seed.toString(2)].map((bit, place) => `<rect x="${place}" y="20" width="${bit}" height="4"/>`).join('')}
      </svg>`,
    ),
  )
    .jpeg({ quality: 85 })
    .toBuffer();

/** Seeded grey noise, stretched over the frame so that its grain has a chosen size. */
const grain = (seed: number, cell: number, width: number, height: number) => {
  const raw = {
    width: Math.ceil(width / cell),
    height: Math.ceil(height / cell),
    channels: 1,
  } as const;
  const outputLength = raw.width * raw.height;
  const noise = createHash('shake128', { outputLength })
    .update(`${seed} ${cell}`)
    .digest();
  return sharp(noise, { raw })
    .resize(width, height, { fit: 'fill' })
    .toColourspace('b-w')
    .raw()
    .toBuffer();
};

/** Like a phone's photo, it has a colour profile and detail at every scale: 2 to 3 MB, with a 300 kB preview. */
export const realisticJpeg = async (seed = 0, width = 4000, height = 3000) => {
  const [coarse, medium, fine] = await Promise.all(
    [60, 9, 2].map((cell) => grain(seed, cell, width, height)),
  );
  const light = Buffer.alloc(width * height);
  for (let at = 0; at < light.length; at += 1)
    light[at] = 30 + 0.45 * coarse[at] + 0.2 * medium[at] + 0.11 * fine[at];
  const tint = [seed * 0.31, seed * 0.53 + 0.3, seed * 0.71 + 0.6];
  const grey = await sharp(light, { raw: { width, height, channels: 1 } })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return sharp(grey, { raw: { width, height, channels: 3 } })
    .linear(
      tint.map((share) => 0.7 + 0.4 * (share % 1)),
      [0, 0, 0],
    )
    .withIccProfile('p3')
    .jpeg({ quality: 85 })
    .toBuffer();
};

/** The 400 px thumbnail that the app would send with a photo. */
export const thumbnailOf = (photo: Buffer) =>
  sharp(photo)
    .autoOrient()
    .resize(400, 400, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer();
