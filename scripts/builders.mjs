import fs from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { build as bundle } from 'esbuild';
import { root, run, toStandardError } from './run.mjs';

const buildBackend = async (output) => {
  const { dependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));
  await bundle({
    entryPoints: ['backend/cli/main.ts'],
    outdir: output,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    jsx: 'automatic',
    // The root's dependencies hold native code or data files; all else is bundled.
    external: [...Object.keys(dependencies), 'pg-native'],
    define: { 'process.env.NODE_ENV': '"production"' },
    banner: {
      js: `import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);`,
    },
  });
  fs.cpSync('backend/db/migrations', join(output, 'migrations'), {
    recursive: true,
  });
};

const buildDatabase = async (output) => {
  const database = await PGlite.create();
  const archive = await database.dumpDataDir('gzip');
  await database.close();
  fs.mkdirSync(output);
  await fs.promises.writeFile(join(output, 'empty.tar.gz'), archive.stream());
};

const buildFrontend = (output) =>
  run(
    'npx',
    ['vite', 'build', 'frontend', '--logLevel', 'warn', '--outDir', output],
    { stdio: toStandardError, env: { NODE_ENV: 'production' } },
  );

const precompress = (file) => {
  const content = fs.readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  fs.writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
  fs.writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
};

const buildApp = (output) => {
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', output], {
    cwd: join(root, 'app'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_OFFLINE: '1', NODE_ENV: 'production' },
  });
  fs.readdirSync(output, { recursive: true })
    .filter((name) => /\.(js|css|html|ttf)$/.test(name))
    .forEach((name) => precompress(join(output, name)));
};

export const builders = {
  frontend: {
    label: 'the share page',
    sources: ['frontend', 'shared'],
    build: buildFrontend,
  },
  database: { label: 'an empty database', sources: [], build: buildDatabase },
  backend: {
    label: 'the server',
    sources: ['backend', 'frontend', 'shared', 'package.json'],
    build: buildBackend,
  },
  app: {
    label: 'the browser app (about a minute)',
    sources: ['app', 'shared'],
    build: buildApp,
  },
};
