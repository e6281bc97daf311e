import { readFileSync } from 'node:fs';
import { render } from '@testing-library/react-native';
import { cameraAccess } from '../../app/src/device/cameraPermission';
import { device } from '../../app/src/device/device';
import { saveToGallery } from '../../app/src/device/gallery';
import { captureBurst } from './contract/captureBurst';
import { deviceContract } from './contract/deviceContract';
import { pathOf, writeToCache } from './fakes/fileSystem';
import { phone } from './fakes/phone';

deviceContract(
  { describe, test, expect },
  {
    device,
    shoot: async (jpeg) => writeToCache('Camera', jpeg),
    shownBytes: async (file) =>
      readFileSync(pathOf((await device.files.open(file)).uri)),
    async captureBurst(count) {
      await cameraAccess({ ask: true });
      return captureBurst(render, count);
    },
    async savedToGallery(file, name) {
      await saveToGallery({ file }, name);
      return phone.gallery.at(-1);
    },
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
