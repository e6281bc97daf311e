import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { Platform } from 'react-native';
import { pathOf } from './fileSystem';
import { nativeDelay, phone } from './phone';

const requirePermission = (name: string) => {
  if (!phone.permission(name).granted)
    throw new Error(`Missing ${name} permission`);
};

export const location = {
  getForegroundPermissionsAsync: async () => phone.permission('location'),
  requestForegroundPermissionsAsync: async () =>
    phone.permission('location', { ask: true }),
  /** Has no time limit of its own. */
  async getCurrentPositionAsync() {
    requirePermission('location');
    return phone.fix ? { coords: phone.fix } : new Promise(() => {});
  },
  getLastKnownPositionAsync: async () =>
    phone.lastKnownFix && { coords: phone.lastKnownFix },
};

export const mediaLibrary = {
  requestPermissionsAsync: async (writeOnly: boolean) =>
    phone.permission(writeOnly ? 'addPhotos' : 'readPhotos', { ask: true }),
  Asset: class {
    static async create(uri: string) {
      requirePermission('addPhotos');
      await nativeDelay();
      // MimeTypeMap.getFileExtensionFromUrl gives up on any other name.
      if (Platform.OS === 'android' && !/\/[\w.()%-]+\.jpg$/.test(uri))
        throw new Error('Primary directory DCIM not allowed');
      const path = pathOf(uri);
      phone.gallery.push({ name: basename(path), bytes: readFileSync(path) });
    }
  },
  Album: class {},
  Query: class {},
};

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getValueWithKeyAsync(key: string) {
    const item = phone.keychain.get(key);
    if (item && !item.whenLocked && phone.locked && Platform.OS === 'ios')
      throw new Error('User interaction is not allowed');
    return item?.value ?? null;
  },
  async setValueWithKeyAsync(
    value: string,
    key: string,
    options: { keychainAccessible?: number },
  ) {
    const whenLocked =
      options.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    phone.keychain.set(key, { value, whenLocked });
  },
  deleteValueWithKeyAsync: async (key: string) => phone.keychain.delete(key),
};

export const crypto = {
  randomUUID: () => randomUUID(),
  digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
    output.set(createHash(algorithm).update(data).digest()),
};

export const clipboard = {
  async setStringAsync(text: string) {
    phone.clipboard = text;
    return true;
  },
};

export const keepAwake = {
  activate: async (tag: string) => phone.awakeTags.add(tag),
  deactivate: async (tag: string) => phone.awakeTags.delete(tag),
};

export const netInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => phone.networkState(),
};

type SharedContent = { message?: string; url?: string };

/** Android's module has no `url`. */
export const androidShare = {
  async share({ message }: SharedContent) {
    phone.shared.push(message ?? '');
    return { action: 'sharedAction' };
  },
};

export const iosActionSheet = {
  showShareActionSheetWithOptions(
    { message, url }: SharedContent,
    _onError: unknown,
    onDone: (completed: boolean) => void,
  ) {
    phone.shared.push([message, url].filter(Boolean).join(' '));
    onDone(true);
  },
};

export const androidDateDialog = {
  open: async () => ({ action: 'dateSetAction', timestamp: phone.pickedDate }),
  dismiss: async () => {},
};
