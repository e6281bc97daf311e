import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Device, PhotoFile } from '../../../app/src/device/ports';

/** One side's adapters, and the few things that a test needs from outside them. */
export interface Rig {
  device: Pick<Device, 'work' | 'cache' | 'keychain'> & {
    files: Omit<Device['files'], 'open' | 'uploadPart'>;
    newId(): string | Promise<string>;
  };
  /** Puts a JPEG where the camera would, and gives its URI. */
  shoot(jpeg: Buffer): Promise<string>;
  shownBytes(file: PhotoFile): Promise<Buffer>;
  uploadedPart(file: PhotoFile): Promise<{ bytes: Buffer; type: string }>;
  /** Opens the camera and taps the shutter this many times at once. Gives the shots' URIs. */
  captureBurst(count: number): Promise<string[]>;
  /** Saves to the gallery, and gives what arrived there. */
  savedToGallery(
    file: PhotoFile,
    name: string,
  ): Promise<{ name: string; bytes: Buffer }>;
}

const picture = (width: number, height: number, orientation = 1) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();

const newFile = (changes: Partial<PhotoFile> = {}): PhotoFile => ({
  folder: 'pending',
  userId: randomUUID(),
  sessionId: randomUUID(),
  photoId: randomUUID(),
  part: 'shot',
  ...changes,
});

type Runner = Pick<typeof import('vitest'), 'describe' | 'test' | 'expect'>;

/** What the adapters in app/src/device promise. Jest runs it on both phones, and Vitest in Chromium. */
export const deviceContract = (
  { describe, test, expect }: Runner,
  {
    device,
    shoot,
    shownBytes,
    uploadedPart,
    captureBurst,
    savedToGallery,
  }: Rig,
) => {
  const { files } = device;
  const stored = async (file = newFile(), jpeg?: Buffer) => {
    await files.takeIn(await shoot(jpeg ?? (await picture(80, 60))), file);
    return file;
  };

  describe.each(['work', 'cache'] as const)('the %s store', (name) => {
    const store = device[name];

    test('gives back any text under any key, and the last one written', async () => {
      const keys = ['user/1/a.b', 'user/1/A.b', '../é %2F_47_?#'];
      for (const key of keys) await store.write(key, 'first');
      for (const key of keys) await store.write(key, `${key} 🔧 مرحبا\r\n`);
      for (const key of keys)
        expect(await store.read(key)).toBe(`${key} 🔧 مرحبا\r\n`);
    });

    test('lists by prefix, and forgets what is removed', async () => {
      for (const key of ['list/1', 'list/2', 'list/3', 'lists'])
        await store.write(key, key);
      await store.remove('list/2');
      await store.remove('never written');
      expect((await store.readAll('list/')).sort()).toEqual([
        ['list/1', 'list/1'],
        ['list/3', 'list/3'],
      ]);
      expect(await store.read('list/2')).toBeNull();
      expect(await store.readAll('nothing')).toEqual([]);
    });
  });

  test('a cache of many megabytes leaves room for unsent work', async () => {
    const large = 'x'.repeat(4_000_000);
    await device.cache.write('large/1', large);
    await device.cache.write('large/2', large);
    await device.work.write('edit', 'a note');
    expect((await device.cache.read('large/2'))?.length).toBe(large.length);
    expect(await device.cache.read('edit')).toBeNull();
  });

  test('the keychain holds one value until it is cleared', async () => {
    await device.keychain.write('old');
    await device.keychain.write('new');
    expect(await device.keychain.read()).toBe('new');
    await device.keychain.clear();
    await device.keychain.clear();
    expect(await device.keychain.read()).toBeNull();
  });

  test('ids are distinct lower-case UUIDs', async () => {
    const id = await device.newId();
    expect(id).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
    expect(await device.newId()).not.toBe(id);
  });

  describe('photo files', () => {
    test('a shot is shown, hashed and uploaded byte for byte', async () => {
      const jpeg = await picture(80, 60);
      const file = await stored(newFile(), jpeg);
      await files.sweepCaches();
      expect(await shownBytes(file)).toEqual(jpeg);
      expect(await uploadedPart(file)).toEqual({
        bytes: jpeg,
        type: 'image/jpeg',
      });
      expect(await files.sha256(file)).toBe(
        createHash('sha256').update(jpeg).digest('hex'),
      );
      expect(await files.list('pending', file.userId)).toEqual([
        { ...file, bytes: jpeg.length, modifiedAt: expect.any(Number) },
      ]);
    });

    test.each([
      ['a wide photo shrinks', [1600, 1200, 1], [400, 300]],
      ['a tall photo shrinks', [600, 1200, 1], [200, 400]],
      ['a small photo is not enlarged', [200, 100, 1], [200, 100]],
      ['a rotated photo comes out upright', [1600, 1200, 6], [300, 400]],
    ] as const)('%s', async (_name, [width, height, orientation], size) => {
      const jpeg = await picture(width, height, orientation);
      const shot = await stored(newFile(), jpeg);
      const small = await stored({ ...shot, part: 'thumbnail' });
      await files.compress(shot, small, 400);
      const result = await sharp(await shownBytes(small)).metadata();
      expect([result.width, result.height]).toEqual(size);
      expect([result.format, result.orientation]).toEqual(['jpeg', undefined]);
      expect(await shownBytes(shot)).toEqual(jpeg);
    });

    test('compressing what is not a picture fails and makes nothing', async () => {
      const shot = await stored(newFile(), Buffer.from('not a picture'));
      const photo = { ...shot, part: 'photo' } as const;
      await expect(files.compress(shot, photo, 400)).rejects.toBeDefined();
      expect(await files.list('pending', shot.userId)).toMatchObject([shot]);
    });

    test('a move replaces its target, and repeating it harms nothing', async () => {
      const jpeg = await picture(90, 90);
      const from = await stored(newFile(), jpeg);
      const to = await stored({ ...from, folder: 'saved' });
      await files.move(from, to);
      await expect(files.move(from, to)).rejects.toBeDefined();
      expect(await shownBytes(to)).toEqual(jpeg);
      expect(await files.list('pending', from.userId)).toEqual([]);
      expect(await files.list('saved', from.userId)).toHaveLength(1);
    });

    test("removing a session's last file spares a shot that is arriving", async () => {
      const last = await stored();
      const next = { ...last, photoId: randomUUID() };
      const uri = await shoot(await picture(80, 60));
      await Promise.all([files.takeIn(uri, next), files.remove(last)]);
      await files.remove(last);
      expect(await files.list('pending', last.userId)).toMatchObject([next]);
    });

    test('a missing file cannot be hashed or offered for upload', async () => {
      await expect(files.sha256(newFile())).rejects.toBeDefined();
      await expect(uploadedPart(newFile())).rejects.toBeDefined();
    });

    test("one user's files are not listed for another", async () => {
      const { userId } = await stored();
      expect(await files.list('pending', userId.slice(0, -1))).toEqual([]);
    });

    test('free space is known', async () => {
      expect(await files.freeBytes()).toBeGreaterThan(0);
    });
  });

  test('each tap of a burst gives its own JPEG, which the files can take in', async () => {
    const uris = await captureBurst(3);
    expect(new Set(uris).size).toBe(3);
    for (const uri of uris) {
      const file = newFile();
      await files.takeIn(uri, file);
      expect((await sharp(await shownBytes(file)).metadata()).format).toBe(
        'jpeg',
      );
    }
  });

  test('the gallery gets a whole copy under its name, and the file stays', async () => {
    const jpeg = await picture(80, 60);
    const file = await stored(newFile(), jpeg);
    const saved = await savedToGallery(file, 'Café 1.jpg');
    expect(saved.name).toBe('Café 1.jpg');
    expect(saved.bytes.equals(jpeg)).toBe(true);
    expect((await shownBytes(file)).equals(jpeg)).toBe(true);
  });
};
