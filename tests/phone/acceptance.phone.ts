import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import sharp from 'sharp';
import { phone } from './fakes/phone';
import {
  closeApp,
  control,
  countByRole,
  field,
  fillSignIn,
  noPhotoIsLeft,
  openApp,
  see,
  signUp,
  startSession,
  takePhotos,
  tap,
  tiles,
  type,
} from './support/app';
import { sessionsOnServer, visit } from './support/office';

/** Leaves the app on the session, with the link's sheet closed. */
const shareNewSession = async (photoCount: number) => {
  await signUp();
  await startSession();
  await takePhotos(photoCount);
  await tap('Done');
  await tap('Share session');
  await tap('1 day', 'radio');
  await tap('Create link');
  await tap('Copy');
  await waitFor(() => expect(phone.shared).toEqual([phone.clipboard]));
  await tap('Close');
  return phone.clipboard;
};

const expectUnavailable = (url: string) =>
  waitFor(async () =>
    expect(await visit(url)).toMatchObject({
      status: 410,
      text: expect.stringContaining('This link is no longer available'),
    }),
  );

test('1. Empty start', async () => {
  await signUp();
  expect(await control('Start session')).toBeTruthy();
  expect(phone.prompts).toEqual([]);
});

test('2. Auto location', async () => {
  const account = await signUp();
  await tap('Start session');
  await see('Location found');
  const { value } = (await field('Address')).props;
  expect(value).toContain('Paris');
  await type('Address', `5 Avenue Anatole France, ${value}`);
  await tap('Start');
  await waitFor(async () =>
    expect(await sessionsOnServer(account)).toMatchObject([
      {
        address: `5 Avenue Anatole France, ${value}`,
        lat: 48.8584,
        lng: 2.2945,
      },
    ]),
  );
});

test('3. Denied location', async () => {
  phone.answers.location = 'denied';
  await signUp();
  await tap('Start session');
  await see('Location unavailable — enter address');
  expect((await field('Address')).props.value).toBe('');
  expect(
    screen.getByRole('button', { name: 'Start', disabled: true }),
  ).toBeTruthy();
  await type('Address', '12 Elm Street');
  await tap('Start');
  await control('Take photo');
});

test('4. No camera-roll writes', async () => {
  const account = await signUp();
  await startSession();
  await takePhotos(3);
  await tap('Done');
  await control('Share session');
  await tiles(3, 'uploaded');
  expect(await sessionsOnServer(account)).toMatchObject([{ photoCount: 3 }]);
  expect(phone.gallery).toEqual([]);
  expect(phone.prompts).toEqual(['location', 'camera']);
  await noPhotoIsLeft();
  await waitFor(() => expect(phone.awakeTags.size).toBe(0));
});

test('5. Offline capture', async () => {
  const account = await signUp();
  phone.setAirplaneMode(true);
  await startSession();
  await takePhotos(2, 'queued');
  expect(await sessionsOnServer(account)).toEqual([]);
  phone.setAirplaneMode(false);
  await tiles(2, 'uploaded');
  expect(await sessionsOnServer(account)).toMatchObject([{ photoCount: 2 }]);
});

test('6. Search', async () => {
  await signUp();
  for (const address of ['12 Elm Street', '7 Rue de l’Église']) {
    await startSession(address);
    await tap('Done');
    await tap('Back');
  }
  await control(/Elm Street/, 'link');
  await type('Search sessions', 'eglis');
  await waitFor(() => expect(countByRole('link')).toBe(1));
  await control(/Église/, 'link');
});

test('7. Notes sync', async () => {
  const notes = 'Leak under the sink 🔧\nBring a 32 mm trap';
  const account = await signUp();
  await startSession();
  await tap('Done');
  await type('Notes', notes);
  await waitFor(async () =>
    expect(await sessionsOnServer(account)).toMatchObject([{ notes }]),
  );
  await see('Synced');

  await closeApp();
  phone.factoryReset();
  openApp();
  await fillSignIn(account);
  await tap('Sign in');
  await tap(/Elm Street/, 'link');
  expect((await field('Notes')).props.value).toBe(notes);
});

test('8. Share link', async () => {
  const url = await shareNewSession(3);
  const { text } = await visit(url);
  const thumbnails = new Set(text.match(/(?<=<img[^>]* src=")[^"]+/g));
  expect(thumbnails.size).toBe(3);
  for (const path of thumbnails) {
    const { body } = await visit(new URL(path, url).href);
    expect(await sharp(body).metadata()).toMatchObject({
      width: 300,
      height: 400,
    });
  }
});

test('9. Revoke', async () => {
  const url = await shareNewSession(1);
  expect((await visit(url)).status).toBe(200);
  await tap('Back');
  await tap('Settings', 'tab');
  await tap('Shared links');
  await tap('Revoke');
  await tap('Revoke link');
  await expectUnavailable(url);
});

test('10. Delete session', async () => {
  const url = await shareNewSession(1);
  await tap('Delete session');
  await see(/goes for good, with its 1 photo/);
  await tap('Delete');
  await see('No sessions yet');
  await expectUnavailable(url);
});

test('11. Local copy', async () => {
  await signUp();
  await tap('Settings', 'tab');
  fireEvent(
    await screen.findByLabelText('Save a local copy of each photo'),
    'valueChange',
    true,
  );
  await tap('Sessions', 'tab');
  await startSession();
  await takePhotos(1);
  await waitFor(() =>
    expect(phone.photosOnDisk().sort()).toEqual([
      expect.stringMatching(/^Documents.saved.*\.photo\.jpg$/),
      expect.stringMatching(/^Documents.saved.*\.thumbnail\.jpg$/),
    ]),
  );
  expect(phone.gallery).toEqual([]);
});
