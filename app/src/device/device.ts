import { photoFiles } from './files/photoFiles';
import { newId } from './newId';
import type { Device } from './ports';
import { connected, foreground } from './signals';
import { cacheStore } from './stores/cacheStore';
import { keychain } from './stores/keychain';
import { workStore } from './stores/workStore';
import { systemClock } from './systemClock';

export const device: Device = {
  work: workStore,
  cache: cacheStore,
  keychain,
  files: photoFiles,
  connected,
  foreground,
  clock: systemClock,
  newId,
};
