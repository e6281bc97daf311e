// Builds what changed into dist/: node scripts/build.mjs [frontend] [database] [backend] [app]
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { waitForLock } from 'fs-native-extensions';
import { builders } from './builders.mjs';
import { root } from './run.mjs';

const notSource = /^(node_modules|dist|android|ios|expo-env\.d\.ts|\..*)$/;
const commonSources = ['package-lock.json', 'scripts/builders.mjs'];

const filesIn = (path) =>
  fs.statSync(path).isDirectory()
    ? fs
        .readdirSync(path)
        .filter((name) => !notSource.test(name))
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

const fingerprint = (sources) =>
  sources
    .flatMap(filesIn)
    .reduce(
      (hash, file) => hash.update(file).update(fs.readFileSync(file)),
      createHash('sha256'),
    )
    .digest('hex');

const buildIfChanged = async (name) => {
  const { label, sources, build } = builders[name];
  const output = join(root, 'dist', name);
  const stampFile = `.cache/${name}.stamp`;
  const stamp = fs.openSync(stampFile, 'a+');
  await waitForLock(stamp);
  const current = fingerprint([...commonSources, ...sources]);
  if (!fs.existsSync(output) || fs.readFileSync(stamp, 'utf8') !== current) {
    console.error(`Building ${label}…`);
    // Built aside, so that a failed build leaves the last good one.
    const draft = join(root, '.cache', name);
    fs.rmSync(draft, { recursive: true, force: true });
    await build(draft);
    fs.ftruncateSync(stamp);
    fs.rmSync(output, { recursive: true, force: true });
    fs.renameSync(draft, output);
    fs.writeSync(stamp, current);
  }
  fs.closeSync(stamp);
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(builders, name));
if (unknown) {
  console.error(
    `Cannot build ${unknown}. Choose from: ${Object.keys(builders)}`,
  );
  process.exit(1);
}

process.chdir(root);
for (const folder of ['.cache', 'dist'])
  fs.mkdirSync(folder, { recursive: true });
for (const name of asked.length ? asked : Object.keys(builders)) {
  await buildIfChanged(name);
}
