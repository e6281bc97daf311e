import { readFileSync } from 'node:fs';
import { device } from '../../app/src/device/device';
import { deviceContract } from './contract/deviceContract';
import { pathOf, writeToCache } from './fakes/fileSystem';

deviceContract(
  { describe, test, expect },
  {
    device,
    shoot: async (jpeg) => writeToCache('Camera', jpeg),
    shownBytes: async (file) =>
      readFileSync(pathOf((await device.files.open(file)).uri)),
    async uploadedPart(file) {
      const part = await device.files.uploadPart(file);
      if (!('uri' in part)) throw new Error('A phone cannot send a Blob');
      return {
        get bytes() {
          return readFileSync(pathOf(part.uri));
        },
        type: part.type,
      };
    },
  },
);
