import { HOUR } from '@work-photos/shared/durations';
import { ownerMediaPath, photoSizes } from '@work-photos/shared/protocol';
import { beforeEach, describe, expect, test } from 'vitest';
import { tinyJpeg } from '../../support/jpegs';
import { createMemoryMedia } from '../../support/memoryMedia';
import { createSession, uploadPhoto } from '../../support/records';
import { outcome, withServer } from '../../support/withServer';

describe.each([
  ['on disk', undefined],
  ['in memory', createMemoryMedia()],
])('photos %s', (_where, media) => {
  const world = withServer({ media });
  const fetched = async (path: string) =>
    outcome(await world.server.api.get(path));
  let photo;
  let accountUrl: string;

  beforeEach(async () => {
    const { id } = await createSession(world.owner);
    photo = await uploadPhoto(world.owner, id, {
      photo: await tinyJpeg(1, 800, 600),
    });
    const { mediaPass } = (await world.owner.get('/changes')).body;
    accountUrl = ownerMediaPath(mediaPass, photo.id, 'thumbnail');
  });

  test.each(photoSizes)(
    'the %s is never cached, and can be fetched in ranges',
    async (size) => {
      const get = (headers?) => world.server.api.get(photo.urls[size], headers);
      const { headers, bytes } = await get();
      expect(Object.fromEntries(headers)).toMatchObject({
        'content-type': 'image/jpeg',
        'cache-control': 'no-store',
        'content-length': `${bytes.length}`,
      });

      const middle = await get({
        range: 'bytes=10-19',
        'if-range': headers.get('etag'),
      });
      expect([
        middle.status,
        middle.headers.get('content-range'),
        middle.bytes,
      ]).toEqual([206, `bytes 10-19/${bytes.length}`, bytes.subarray(10, 20)]);
      expect((await get({ range: 'bytes=-5' })).bytes).toEqual(
        bytes.subarray(-5),
      );
      expect((await get({ range: `bytes=${bytes.length}-` })).status).toBe(416);
      for (const ignored of [
        { range: 'nonsense' },
        { range: 'bytes=0-1,5-6' },
        { range: 'bytes=0-1', 'if-range': '"other"' },
      ])
        expect((await get(ignored)).bytes).toEqual(bytes);
      const head = await world.server.api.send('HEAD', photo.urls[size]);
      expect(head.headers.get('content-length')).toBe(`${bytes.length}`);
    },
  );

  test("a photo's pass opens no other photo, and cannot be given a longer life", async () => {
    const other = await uploadPhoto(world.owner, photo.sessionId);
    const { original } = photo.urls;
    expect(await fetched(accountUrl.replace(photo.id, other.id))).toBe('200');
    for (const forged of [
      original.replace(photo.id, other.id),
      original.replace(/\.(\d+)\./, '.9$1.'),
      original.split('?')[0],
    ])
      expect(await fetched(forged)).toBe('401 not_signed_in');
  });

  test('passes last an hour', async () => {
    const both = () =>
      Promise.all([photo.urls.preview, accountUrl].map(fetched));
    world.nowMs += HOUR - 1;
    expect(await both()).toEqual(['200', '200']);
    world.nowMs += 1;
    expect(await both()).toEqual(['401 not_signed_in', '401 not_signed_in']);
  });

  test('passes die with their sign-in, and with no other', async () => {
    const second = await world.server.signIn(world.owner.email);
    const { coverUrl } = (await second.get(`/sessions/${photo.sessionId}`))
      .body;
    await world.owner.post('/auth/logout', {
      refreshToken: world.owner.refreshToken,
    });
    expect(
      await Promise.all(
        [photo.urls.original, accountUrl, coverUrl].map(fetched),
      ),
    ).toEqual(['401 not_signed_in', '401 not_signed_in', '200']);
  });

  test('a deleted photo is served no more', async () => {
    await world.owner.delete(`/photos/${photo.id}`);
    expect(await fetched(photo.urls.preview)).toBe('410 photo_deleted');
  });
});
