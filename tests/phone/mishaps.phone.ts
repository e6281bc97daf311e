import { screen, waitFor } from '@testing-library/react-native/pure';
import { Linking } from 'react-native';
import sharp from 'sharp';
import { sensorJpeg } from './fakes/camera';
import { writeToCache } from './fakes/fileSystem';
import { phone } from './fakes/phone';
import {
  closeApp,
  control,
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
import { newAccount, sessionsOnServer } from './support/office';

const photosArrive = (account, photoCount: number) =>
  waitFor(async () =>
    expect(await sessionsOnServer(account)).toMatchObject([{ photoCount }]),
  );

test.each([
  ['the system empties the caches', () => phone.purgeCaches()],
  ["an update moves the app's folder", () => phone.moveAppFolder()],
  ['a restore brings back files without records', () => phone.storage.clear()],
])('pending photos upload after %s', async (_name, mishap) => {
  const account = await signUp();
  phone.setAirplaneMode(true);
  await startSession();
  await takePhotos(2, 'queued');
  await closeApp();
  mishap();
  phone.setAirplaneMode(false);
  openApp();
  await see('All 2 photos uploaded');
  await photosArrive(account, 2);
  await noPhotoIsLeft();
});

test('a shot that the camera wrote as the app died is uploaded at the next launch', async () => {
  const account = await signUp();
  await startSession();
  await takePhotos(1);
  await closeApp();
  writeToCache('Camera', await sensorJpeg());
  openApp();
  await photosArrive(account, 2);
  await noPhotoIsLeft();
});

test('leaving the camera as the shutter fires keeps the shot', async () => {
  const account = await signUp();
  await startSession();
  let finishCapture = () => {};
  phone.captureEnds = new Promise<void>((resolve) => (finishCapture = resolve));
  await tap('Take photo');
  await tap('Done');
  finishCapture();
  await control('Share session');
  await photosArrive(account, 1);
  expect(
    screen.queryByTestId('camera', { includeHiddenElements: true }),
  ).toBeNull();
});

test('a note typed offline survives a relaunch, and then syncs', async () => {
  const account = await signUp();
  await startSession();
  await tap('Done');
  phone.setAirplaneMode(true);
  await type('Notes', 'Cracked lintel');
  await see('Saved on this device');
  await closeApp();
  openApp();
  await tap(/Elm Street/, 'link');
  expect((await field('Notes')).props.value).toBe('Cracked lintel');
  phone.setAirplaneMode(false);
  await see('Synced');
  expect(await sessionsOnServer(account)).toMatchObject([
    { notes: 'Cracked lintel' },
  ]);
});

test('only Save to device writes to the gallery, and nothing else stays on the phone', async () => {
  await signUp();
  await startSession();
  await takePhotos(2);
  await tap('Done');
  await control('Share session');
  await tap(/^Photo 2/);
  await type('Caption', 'North wall');
  await tap('Share');
  await tap('Create link');
  await see('Link ready');
  await tap('Close');
  expect(phone.gallery).toEqual([]);

  await tap('Save to device');
  await see('1 photo saved to device');
  expect(phone.gallery).toHaveLength(1);
  expect(await sharp(phone.gallery[0]!.bytes).metadata()).toMatchObject({
    width: 600,
    height: 800,
  });
  expect(phone.prompts).not.toContain('readPhotos');
  await noPhotoIsLeft();
});

test('under 200 MB the shutter says "Storage full" and takes nothing', async () => {
  await signUp();
  await startSession();
  await takePhotos(1);
  await noPhotoIsLeft();
  phone.freeBytes = 199 * 1024 * 1024;
  await tap('Take photo');
  await see('Storage full');
  await tiles(1, '');
  expect(phone.photosOnDisk()).toEqual([]);
});

test('a failed capture says so', async () => {
  await signUp();
  await startSession();
  phone.cameraFaults = ['nothing'];
  await tap('Take photo');
  await see(/The photo was not taken/);
  await takePhotos(1);
});

test('a refused camera leads to the settings, and works on return', async () => {
  phone.answers.camera = 'denied';
  await signUp();
  await tap('Start session');
  await type('Address', '12 Elm Street');
  await tap('Start');
  jest.mocked(Linking.openSettings).mockResolvedValue();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  phone.setAppState('background');
  phone.answers.camera = 'granted';
  phone.setAppState('active');
  await takePhotos(1);
});

test('no password goes over plain HTTP to a public address', async () => {
  openApp();
  await fillSignIn(newAccount(), 'http://photos.example.com');
  await tap('Sign in');
  await see(/Use https:\/\/ for this address/);
  expect(phone.requests).toEqual([]);
});
