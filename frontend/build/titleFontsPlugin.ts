import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const between = (first: string, last: string) =>
  String.fromCharCode(
    ...Array.from(
      { length: last.charCodeAt(0) - first.charCodeAt(0) + 1 },
      (_, offset) => first.charCodeAt(0) + offset,
    ),
  );

const slices = [
  {
    source: 'latin',
    characters: ` ,.-'${between('0', '9')}${between('A', 'Z')}${between('a', 'z')}`,
  },
  { source: 'latin', characters: '#&()/:+‘’–—·' },
  { source: 'latin', characters: '!"$%*;<=>?@[\\]^_`{|}~°ºª²³½£€“”…' },
  { source: 'latin', characters: `${between('ß', 'ÿ')}œı` },
  { source: 'latin', characters: `${between('À', 'Þ')}Œ` },
  { source: 'latin-ext', characters: between('Ā', 'ț') },
  { source: 'vietnamese', characters: between('Ạ', 'ỹ') },
];

const cutSlice = async ({ source, characters }: (typeof slices)[number]) => {
  const path = createRequire(import.meta.url).resolve(
    `@fontsource/signika/files/signika-${source}-600-normal.woff2`,
  );
  const font = await subsetFont(await readFile(path), characters, {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
  const url = `data:font/woff2;base64,${font.toString('base64')}`;
  return { characters, url };
};

/**
 * Cuts Signika into slices small enough to inline. A linked font would either
 * miss the first visit or arrive late, rewrap the title and move every photo.
 */
export const titleFontsPlugin = (): Plugin => ({
  name: 'title-fonts',
  async generateBundle() {
    this.emitFile({
      type: 'asset',
      fileName: '.vite/title-fonts.json',
      source: JSON.stringify(await Promise.all(slices.map(cutSlice))),
    });
  },
});
