/** Scenes are drawn on this canvas. */
export const WIDTH = 1600;
export const HEIGHT = 1200;

export const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** From 0 to 1, and always the same for the same number. */
export const jitter = (seed: number) =>
  Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

export const hsl = (hue: number, saturation: number, lightness: number) =>
  `hsl(${Math.round(hue)},${Math.round(saturation)}%,${Math.round(lightness)}%)`;

export const box = (x, y, width, height, fill, extra = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${extra}/>`;

export const disc = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const shape = (path, fill, extra = '') =>
  `<path d="${path}" fill="${fill}" ${extra}/>`;

export const stroke = (path, colour, width, extra = '') =>
  shape(
    path,
    'none',
    `stroke="${colour}" stroke-width="${width}" stroke-linejoin="round" ${extra}`,
  );

export const shadowed = (...parts: string[]) =>
  `<g filter="url(#shadow)">${parts.join('')}</g>`;

export const backdrop = (fill: string) => box(0, 0, WIDTH, HEIGHT, fill);

/** A round pipe or cable: a dark edge, its colour and a highlight. */
export const tube = (path, hue, saturation, lightness, width) =>
  stroke(path, hsl(hue, saturation, lightness - 16), width) +
  stroke(path, hsl(hue, saturation, lightness), width * 0.68) +
  stroke(path, hsl(hue, saturation, lightness + 20), width * 0.18);

/** Bricks, tiles or shingles, each a slightly different shade. */
export const courses = (
  [left, top, width, height]: number[],
  [unitWidth, unitHeight, joint]: number[],
  shade: (chance: number) => string,
  stagger = 0.5,
) =>
  `<svg x="${left}" y="${top}" width="${width}" height="${height}">${times(
    Math.ceil(height / unitHeight),
    (row) =>
      times(Math.ceil(width / unitWidth) + 1, (column) =>
        box(
          (column - (row % 2) * stagger) * unitWidth,
          row * unitHeight,
          unitWidth - joint,
          unitHeight - joint,
          shade(jitter(row * 57 + column)),
          'rx="2"',
        ),
      ),
  )}</svg>`;

export const timber = (x, y, width, height) => {
  const upright = height > width;
  const grain = times(5, (line) => {
    const across = (line + jitter(x + y + line)) / 5;
    const path = upright
      ? `M${x + width * across} ${y}v${height}`
      : `M${x} ${y + height * across}h${width}`;
    return stroke(path, '#8a5a22', 1.5, 'opacity=".3"');
  });
  return box(x, y, width, height, hsl(35, 55, 62 + jitter(x + y) * 10)) + grain;
};

export const glazing = (x, y, width, height, frame = '#f3f1ea') =>
  shadowed(box(x - 14, y - 14, width + 28, height + 28, frame)) +
  box(x, y, width, height, 'url(#glass)') +
  shape(
    `M${x} ${y}h${width * 0.7}L${x} ${y + height * 0.8}z`,
    'white',
    'opacity=".14"',
  ) +
  stroke(
    `M${x + width / 2} ${y}v${height}M${x} ${y + height * 0.4}h${width}`,
    frame,
    10,
  );

export const foliage = (x, y, radius, leaves = 260) =>
  times(leaves, (leaf) => {
    const [angle, reach] = [leaf * 2.4, Math.sqrt(jitter(leaf + x)) * radius];
    const light = 24 - (Math.sin(angle) * reach * 10) / radius;
    return disc(
      x + Math.cos(angle) * reach,
      y + Math.sin(angle) * reach * 0.85,
      radius * (0.05 + jitter(leaf) * 0.08),
      hsl(85 + jitter(leaf * 3) * 30, 40, light + jitter(leaf * 7) * 12),
    );
  });

export const sky = () =>
  backdrop('url(#sky)') +
  `<g filter="url(#haze)" opacity=".85">${times(
    9,
    (cloud) =>
      `<ellipse cx="${jitter(cloud + 1) * WIDTH}" cy="${60 + jitter(cloud + 20) * 320}" rx="${110 + jitter(cloud + 40) * 150}" ry="34" fill="white"/>`,
  )}</g>`;

const gradient = (id: string, from: string, to: string) =>
  `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>`;

export const definitions = `<defs>
  ${gradient('sky', '#4f8fd0', '#e6f0f5')}
  ${gradient('glass', '#8db4cf', '#22343f')}
  ${gradient('steel', '#d5d9dc', '#8f979d')}
  ${gradient('plaster', '#efeae0', '#cfc8ba')}
  ${gradient('lawn', '#6f9444', '#3f6428')}
  <radialGradient id="vignette" cx=".42" cy=".36" r=".85"><stop stop-color="#fff3d6" stop-opacity=".12"/><stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".4"/></radialGradient>
  <filter id="haze" x="-30%" y="-60%" width="160%" height="220%"><feGaussianBlur stdDeviation="24"/></filter>
  <filter id="shadow" x="-20%" y="-20%" width="150%" height="150%"><feDropShadow dx="9" dy="12" stdDeviation="7" flood-opacity=".42"/></filter>
</defs>`;
