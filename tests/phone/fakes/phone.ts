import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { AppState, DeviceEventEmitter } from 'react-native';

type Answer = 'granted' | 'denied';

const factoryState = () => ({
  /** What the user answers to each prompt. */
  answers: {
    camera: 'granted',
    location: 'granted',
    addPhotos: 'granted',
    readPhotos: 'denied',
  } as Record<string, Answer>,
  prompts: [] as string[],
  /** Null for a receiver that never gets a fix. */
  fix: { latitude: 48.8584, longitude: 2.2945, accuracy: 12 } as object | null,
  lastKnownFix: null as object | null,
  freeBytes: 8e9,
  /** What the user picks in Android's calendar dialog. */
  pickedDate: 0,
  airplaneMode: false,
  locked: false,
  /** What the next captures do in place of giving a photo. */
  cameraFaults: [] as ('nothing' | 'silent' | 'error')[],
  /** A test can hold a capture open with this. */
  captureEnds: Promise.resolve(),
  /** Android keeps quiet about a save that a full disk cut short. */
  cutSavesShort: false,
  /** The app dies once this many more steps have changed the disk. */
  diskStepsLeft: Infinity,
  unreleasedImages: 0,
  storage: new Map<string, string>(),
  keychain: new Map<string, { value: string; whenLocked: boolean }>(),
  gallery: [] as { name: string; bytes: Buffer }[],
  clipboard: '',
  shared: [] as string[],
  awakeTags: new Set<string>(),
  requests: [] as string[],
});

const root = fs.mkdtempSync(join(tmpdir(), 'work-photos-phone-'));
let container = randomUUID();

const filesUnder = (folder: string) =>
  (fs.readdirSync(folder, { recursive: true }) as string[])
    .map((name) => join(folder, name))
    .filter((path) => fs.statSync(path).isFile());

/** The state behind every fake native module, and what a user or the system can do to it. */
export const phone = {
  ...factoryState(),

  path: (...parts: string[]) => join(root, container, ...parts),

  /** Every JPEG in the app's folder, caches included, whatever its name. */
  photosOnDisk: () =>
    filesUnder(phone.path())
      .filter((path) => fs.readFileSync(path)[0] === 0xff)
      .map((path) => relative(phone.path(), path)),

  factoryReset() {
    Object.assign(phone, factoryState());
    fs.rmSync(phone.path(), { recursive: true, force: true });
    for (const folder of ['Documents', 'Caches'])
      fs.mkdirSync(phone.path(folder), { recursive: true });
    phone.setAirplaneMode(false);
    phone.setAppState('active');
  },

  purgeCaches() {
    fs.rmSync(phone.path('Caches'), { recursive: true });
    fs.mkdirSync(phone.path('Caches'));
  },

  /** As iOS does when the app is updated. */
  moveAppFolder() {
    const before = phone.path();
    container = randomUUID();
    fs.renameSync(before, phone.path());
  },

  networkState: () => ({
    type: phone.airplaneMode ? 'none' : 'wifi',
    isConnected: !phone.airplaneMode,
  }),

  setAirplaneMode(on: boolean) {
    phone.airplaneMode = on;
    DeviceEventEmitter.emit(
      'netInfo.networkStatusDidChange',
      phone.networkState(),
    );
  },

  setAppState(state: 'active' | 'inactive' | 'background') {
    AppState.currentState = state;
    DeviceEventEmitter.emit('appStateDidChange', state);
  },

  permission(name: string, { ask = false } = {}) {
    if (ask && !phone.prompts.includes(name)) phone.prompts.push(name);
    const status = phone.prompts.includes(name)
      ? phone.answers[name]
      : 'undetermined';
    return {
      status,
      granted: status === 'granted',
      canAskAgain: status !== 'denied',
      expires: 'never',
    };
  },

  discard: () => fs.rmSync(root, { recursive: true, force: true }),
};

/** Native work ends on another thread, some time later. */
export const nativeDelay = () =>
  new Promise((resolve) => setImmediate(resolve));
