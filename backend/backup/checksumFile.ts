import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { StartFailure } from '../config/StartFailure';
import { flushFolder } from '../disk/flush';
import { unlessMissing } from '../disk/unlessMissing';
import type { Checksums } from './copyFiles';

/** In the form that `sha256sum --check` reads. It appears last, so only a whole backup has one. */
const CHECKSUM_FILE = 'SHA256SUMS';

export const writeChecksumFile = async (folder: string, sums: Checksums) => {
  const path = join(folder, CHECKSUM_FILE);
  const lines = [...sums].map(([file, sum]) => `${sum}  ${file}\n`);
  await writeFile(`${path}.new`, lines.join(''), { flush: true });
  await rename(`${path}.new`, path);
  await flushFolder(folder);
};

export const damagedBackup = (file: string) =>
  new StartFailure(`The backup is damaged: ${file} is missing or has changed.`);

export const readChecksumFile = async (folder: string): Promise<Checksums> => {
  const path = join(folder, CHECKSUM_FILE);
  const text = await readFile(path, 'utf8').catch(unlessMissing);
  if (!text) throw new StartFailure(`${folder} holds no finished backup.`);
  const entries = text
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => {
      const [, sum, file] = /^([0-9a-f]{64}) {2}(.+)$/.exec(line) ?? [];
      if (!sum || !file || file.split(/[/\\]/).includes('..')) {
        throw damagedBackup(CHECKSUM_FILE);
      }
      return [file, sum] as const;
    });
  return new Map(entries);
};
