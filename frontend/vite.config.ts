import { defineConfig } from 'vite';
import { titleFontsPlugin } from './build/titleFontsPlugin.ts';

// Builds what the browser gets. The pages themselves are bundled with the backend.
export default defineConfig({
  base: '/assets/',
  plugins: [titleFontsPlugin()],
  build: {
    outDir: '../dist/frontend',
    emptyOutDir: true,
    assetsDir: '',
    manifest: true,
    modulePreload: { polyfill: false },
    rolldownOptions: {
      // The lightbox's "use client" means nothing in a plain browser bundle.
      onLog: (level, log, print) => {
        if (log.code !== 'MODULE_LEVEL_DIRECTIVE') print(level, log);
      },
      input: [
        'src/browser/main.ts',
        'src/styles/share.css',
        'src/styles/notice.css',
      ].map((path) => `${import.meta.dirname}/${path}`),
    },
  },
});
