import { BackgroundTaskResult } from 'expo-background-task';
import { engine } from '../../app/src/atoms/engine';
import { runBackgroundTask } from './fakes/backgroundTasks';
import { sensorJpeg } from './fakes/camera';
import { writeToCache } from './fakes/fileSystem';
import { serverUrl } from './fakes/networking';
import { nativeDelay, phone } from './fakes/phone';
import { newAccount, sessionsOnServer } from './support/office';

// A launch for the task loads the entry file and renders no route.
jest.mock('expo-router/entry', () => ({}));

beforeAll(async () => {
  require('../../app/index');
  await nativeDelay();
});

afterEach(() => engine.stop());

const leavePhotosPending = async (count: number) => {
  const account = newAccount();
  await engine.start();
  await engine.signUp(serverUrl, account);
  const auth = engine.auth.get();
  if (auth.status !== 'signedIn') throw new Error('Not signed in');
  const { sessions, photos } = auth.workspace;
  phone.setAirplaneMode(true);
  const sessionId = await sessions.start({
    address: '12 Elm Street',
    title: null,
    fix: null,
    locationSource: 'manual',
  });
  for (let taken = 0; taken < count; taken += 1)
    await photos.add(sessionId, writeToCache('Camera', await sensorJpeg()));
  phone.setAppState('background');
  phone.locked = true;
  return account;
};

test('a closed app on a locked phone uploads its pending photos', async () => {
  const account = await leavePhotosPending(3);
  await engine.stop();
  phone.setAirplaneMode(false);
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
  expect(await sessionsOnServer(account)).toMatchObject([{ photoCount: 3 }]);
  expect(phone.photosOnDisk()).toEqual([]);
});

test('a suspended app uploads each once, though it missed the news of the network', async () => {
  const account = await leavePhotosPending(3);
  phone.airplaneMode = false;
  phone.requests = [];
  await runBackgroundTask();
  expect(await sessionsOnServer(account)).toMatchObject([{ photoCount: 3 }]);
  expect(phone.requests.filter((url) => url.endsWith('/photos'))).toHaveLength(
    3,
  );
});

test('with the server out of reach the task ends, and keeps the photos', async () => {
  await leavePhotosPending(1);
  await runBackgroundTask();
  expect(phone.photosOnDisk()).toContainEqual(
    expect.stringMatching(/photo\.jpg$/),
  );
});

test('with no one signed in the task ends, and calls no one', async () => {
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
  expect(phone.requests).toEqual([]);
});
