// Replaces only what is Swift or Kotlin on a phone. Each library's own JavaScript still runs.
import 'react-native-gesture-handler/jestSetup';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { asyncStorage } from '../fakes/asyncStorage';
import { backgroundTask, taskManager } from '../fakes/backgroundTasks';
import { camera, CameraView } from '../fakes/camera';
import { fileSystem } from '../fakes/fileSystem';
import { ImageView } from '../fakes/ImageView';
import { imageManipulator } from '../fakes/imageManipulator';
import { networking, send } from '../fakes/networking';
import { phone } from '../fakes/phone';
import * as small from '../fakes/smallModules';

const expoModules: Record<string, object> = {
  ExpoBackgroundTask: backgroundTask,
  ExpoCamera: camera,
  ExpoClipboard: small.clipboard,
  ExpoCrypto: small.crypto,
  ExpoImageManipulator: imageManipulator,
  ExpoKeepAwake: small.keepAwake,
  ExpoLocation: small.location,
  ExpoMediaLibraryNext: small.mediaLibrary,
  ExpoSecureStore: small.secureStore,
  ExpoTaskManager: taskManager,
  FileSystem: fileSystem,
};

const expoViews: Record<string, object> = {
  ExpoCamera: CameraView,
  ExpoImage: ImageView,
};

const core = require('expo-modules-core');
const { requireNativeModule, requireNativeViewManager } = core;
core.requireNativeModule = (name: string) =>
  expoModules[name] ?? requireNativeModule(name);
core.requireNativeViewManager = (name: string) =>
  expoViews[name] ?? requireNativeViewManager(name);

const replaceDefault = (path: string, fake: object) =>
  jest.doMock(path, () => ({ __esModule: true, default: fake }));

replaceDefault('react-native/Libraries/Network/RCTNetworking', networking);
replaceDefault(
  'react-native/Libraries/Share/NativeShareModule',
  small.androidShare,
);
replaceDefault(
  'react-native/Libraries/ActionSheetIOS/NativeActionSheetManager',
  small.iosActionSheet,
);
jest.doMock('expo-file-system/legacy', () => ({
  getFreeDiskStorageAsync: async () => phone.freeBytes,
}));
Object.defineProperties(NativeModules, {
  RNCAsyncStorage: { value: asyncStorage },
  RNCNetInfo: { value: small.netInfo },
  RNCDatePicker: { value: small.androidDateDialog },
  RNCTimePicker: { value: {} },
  RNCMaterialDatePicker: { value: {} },
  RNCMaterialTimePicker: { value: {} },
});
AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(
    type === 'change' ? 'appStateDidChange' : type,
    listener,
  );

// What only draws or moves is left to the libraries' own mocks.
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width: number, height: number) => () => ({
    x: 0,
    y: 0,
    width,
    height,
  });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(390, 844),
    measureFirstChildLayout: box(390, 844),
    measureItemLayout: box(130, 130),
  };
});

Object.assign(globalThis, {
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest')
    .default,
  FormData: jest
    .requireActual('expo/src/winter/FormData')
    .installFormDataPatch(
      require('react-native/Libraries/Network/FormData').default,
    ),
  // The app has no use for fetch, so this only notes who calls it.
  fetch: (url: string) => send({ method: 'GET', url }),
});

// Hermes lacks these, although Node and browsers have them.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
])
  Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(globalThis, 'crypto');

beforeEach(phone.factoryReset);
afterAll(phone.discard);
