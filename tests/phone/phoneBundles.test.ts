import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { appFolder, expo } from './support/expo';

const output = mkdtempSync(join(tmpdir(), 'work-photos-export-'));
afterAll(() => rmSync(output, { recursive: true }));

// Compiling shows that Hermes takes all of the syntax. Its compiler is not built for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

test.each(['ios', 'android'])(
  'the %s bundle builds, with the background task and no browser code',
  async (platform) => {
    await expo(
      appFolder,
      ...['export', '--platform', platform, '--output-dir', output],
      ...['--max-workers', '2', ...(hasCompiler ? [] : ['--no-bytecode'])],
    );
    const { fileMetadata } = JSON.parse(
      readFileSync(join(output, 'metadata.json'), 'utf8'),
    );
    const bundle = readFileSync(join(output, fileMetadata[platform].bundle));
    expect(bundle.includes('upload-pending-photos')).toBe(true);
    expect(bundle.includes('work-photos-instance')).toBe(false);
    expect(bundle.includes('service-worker.js')).toBe(false);
  },
  600_000,
);
