import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The same two folders up from this source file and from the backend's bundle. */
export const assetsFolder = join(
  fileURLToPath(import.meta.url),
  '../../../dist/frontend',
);

interface FontSlice {
  characters: string;
  url: string;
}

const readBuild = () => {
  const read = (file: string) => readFileSync(join(assetsFolder, file), 'utf8');
  const manifest = JSON.parse(read('.vite/manifest.json')) as Record<
    'src/browser/main.ts' | 'src/styles/share.css' | 'src/styles/notice.css',
    { file: string }
  >;
  return {
    scriptPath: `/assets/${manifest['src/browser/main.ts'].file}`,
    styles: {
      share: read(manifest['src/styles/share.css'].file),
      notice: read(manifest['src/styles/notice.css'].file),
    },
    titleFonts: JSON.parse(read('.vite/title-fonts.json')) as FontSlice[],
  };
};

let build: ReturnType<typeof readBuild> | undefined;

/** What `vite build` made for the pages, read on first use. */
export const builtAssets = () => (build ??= readBuild());
