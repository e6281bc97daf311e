import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { device } from '../../app/src/device/device';
import { noteShotOwner } from '../../app/src/device/files/strayShots';
import { saveToGallery } from '../../app/src/device/gallery';
import { sensorJpeg } from './fakes/camera';
import { writeToCache } from './fakes/fileSystem';
import { serverUrl } from './fakes/networking';
import { phone } from './fakes/phone';

const { files, cache } = device;
const newOwner = () => ({ userId: randomUUID(), sessionId: randomUUID() });

const takeShot = async (owner = newOwner()) => {
  const file = {
    ...owner,
    folder: 'pending',
    photoId: randomUUID(),
    part: 'shot',
  } as const;
  await files.takeIn(writeToCache('Camera', await sensorJpeg()), file);
  return file;
};

/** Kills the app at each step of `work` in turn, until it gets through. */
const atEveryKill = async <Setting>(
  prepare: () => Promise<Setting>,
  work: (setting: Setting) => Promise<void>,
  check: (setting: Setting, finished: boolean) => Promise<void>,
) => {
  for (let steps = 0, finished = false; !finished; steps += 1) {
    phone.factoryReset();
    const setting = await prepare();
    phone.diskStepsLeft = steps;
    await work(setting).catch(() => {});
    finished = phone.diskStepsLeft >= 0;
    phone.diskStepsLeft = Infinity;
    await check(setting, finished);
  }
};

test('a kill while the cache is written leaves the old value or the new', () =>
  atEveryKill(
    () => cache.write('key', 'the old value'),
    () => cache.write('key', 'the new value'),
    async (_, finished) => {
      const [[, value] = []] = await cache.readAll('');
      expect(value).toMatch(
        finished ? /^the new value$/ : /^the (old|new) value$/,
      );
      await cache.remove('key');
      expect(readdirSync(phone.path('Documents/records'))).toEqual([]);
    },
  ));

test('a kill between the shutter and the pending folder loses no shot', () => {
  const owner = newOwner();
  return atEveryKill(
    async () => noteShotOwner(owner),
    async () => void (await takeShot(owner)),
    async () => {
      await files.sweepCaches();
      expect(await files.list('pending', owner.userId)).toMatchObject([
        { ...owner, part: 'shot' },
      ]);
      expect(phone.photosOnDisk()).toHaveLength(1);
    },
  );
});

test('a stray shot stays with its own user when another uses the camera', async () => {
  const [first, second] = [newOwner(), newOwner()];
  noteShotOwner(first);
  writeToCache('Camera', await sensorJpeg());
  noteShotOwner(second);
  await files.sweepCaches();
  expect(await files.list('pending', first.userId)).toMatchObject([first]);
  expect(await files.list('pending', second.userId)).toEqual([]);
});

test('the sweep removes half-written shots and all other leftovers', async () => {
  noteShotOwner(newOwner());
  const jpeg = await sensorJpeg();
  writeToCache('Camera', jpeg.subarray(0, 500));
  writeToCache('ImageManipulator', jpeg);
  writeToCache('ForGallery', jpeg);
  await files.sweepCaches();
  expect(phone.photosOnDisk()).toEqual([]);
});

test('a compressed photo that a full disk cut short is not kept', async () => {
  const shot = await takeShot();
  phone.cutSavesShort = true;
  await expect(
    files.compress(shot, { ...shot, part: 'photo' }, 400),
  ).rejects.toThrow('Storage full');
  expect(phone.photosOnDisk()).toEqual([expect.stringMatching(/shot\.jpg$/)]);
});

test('compression frees its images, also when it fails', async () => {
  const shot = await takeShot();
  await files.compress(shot, { ...shot, part: 'photo' }, 400);
  await expect(
    files.compress({ ...shot, part: 'thumbnail' }, shot, 400),
  ).rejects.toThrow();
  expect(phone.unreleasedImages).toBe(0);
});

test("a session's folder goes with its last file", async () => {
  const owner = newOwner();
  const [first, second] = [await takeShot(owner), await takeShot(owner)];
  const folders = () =>
    readdirSync(phone.path('Documents/pending', owner.userId));
  await files.remove(first);
  const third = await takeShot(owner);
  await files.remove(second);
  expect(folders()).toEqual([owner.sessionId]);
  await files.move(third, { ...third, folder: 'saved' });
  expect(folders()).toEqual([]);
});

describe('saving to the gallery', () => {
  test('asks only to add, names the photo, and leaves no copy', async () => {
    const file = await takeShot();
    await saveToGallery({ file }, "O'Neil's Café #2, Paris 2027-01-06.jpg");
    expect(phone.prompts).toEqual(['addPhotos']);
    expect(phone.gallery).toMatchObject([
      { name: 'ONeils Café 2 Paris 2027-01-06.jpg' },
    ]);
    expect(phone.photosOnDisk()).toHaveLength(1);
  });

  test('says what to do when permission is refused', async () => {
    phone.answers.addPhotos = 'denied';
    await expect(
      saveToGallery({ file: await takeShot() }, 'a.jpg'),
    ).rejects.toThrow(/settings/);
  });

  test('saves nothing when the download is not a photo', async () => {
    await expect(
      saveToGallery({ url: `${serverUrl}/health` }, 'a.jpg'),
    ).rejects.toThrow(/could not be downloaded/);
    expect(phone.gallery).toEqual([]);
  });
});
