// Draws the icons. Run `node app/assets/draw.mjs` after changing them.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ACCENT = '#0F5C63';

// A house with a lens, inside a viewfinder's corners, centred on 0,0.
const mark = `
  <path fill="none" stroke="#fff" stroke-width="46" stroke-linecap="round" stroke-linejoin="round"
    d="M-300-170V-300H-170M170-300H300V-170M300 170V300H170M-170 300H-300V170"/>
  <path fill="#fff" fill-rule="evenodd" stroke="#fff" stroke-width="24" stroke-linejoin="round"
    d="M0-190L170-50V170H-170V-50ZM-98 34a98 98 0 1 0 196 0a98 98 0 1 0-196 0Z"/>
  <circle cy="34" r="44" fill="#fff"/>`;

const ground = (radius) =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${ACCENT}"/>`;

const picture = (pixels, scale, behind = '') =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-512 -512 1024 1024">
        ${behind}<g transform="scale(${scale})">${mark}</g>
      </svg>`,
    ),
  );

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  icon: picture(1024, 1, ground(0)).removeAlpha(),
  // Android's masks keep only a circle of 61% of the width.
  'adaptive-icon': picture(1024, 0.68),
  favicon: picture(96, 1.25, ground(200)),
};

for (const [name, image] of Object.entries(pictures))
  await image.toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
