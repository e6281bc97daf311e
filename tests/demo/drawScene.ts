import sharp from 'sharp';
import { indoorScenes } from './indoorScenes';
import { outdoorScenes } from './outdoorScenes';
import { backdrop, definitions, HEIGHT, WIDTH } from './shapes';

const scenes = { ...outdoorScenes, ...indoorScenes };
export type SceneName = keyof typeof scenes;

/** The part of the scene in the frame: left, top, width, height. */
const framings = {
  wide: [0, 0, WIDTH, HEIGHT],
  left: [100, 0, 900, HEIGHT],
  right: [700, 0, 900, HEIGHT],
  close: [640, 480, 880, 660],
};
export type Framing = keyof typeof framings;

/** A job-site picture as a JPEG, 1600 px on its long edge. */
export const drawScene = (name: SceneName, framing: Framing = 'wide') => {
  const [, , across, down] = framings[framing];
  const [width, height] = across > down ? [WIDTH, HEIGHT] : [HEIGHT, WIDTH];
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${framings[framing].join(' ')}">
    ${definitions}${scenes[name]()}${backdrop('url(#vignette)')}
  </svg>`;
  const noise = { type: 'gaussian', mean: 128, sigma: 9 } as const;
  const grain = {
    width,
    height,
    channels: 3,
    background: 'grey',
    noise,
  } as const;
  return sharp(Buffer.from(drawing))
    .composite([{ input: { create: grain }, blend: 'overlay' }])
    .jpeg({ quality: 85 })
    .toBuffer();
};
