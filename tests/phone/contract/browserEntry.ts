// Bundled into the page that browserAdapters.test.ts opens.
export { createRoot } from 'react-dom/client';
export { photoFiles as files } from '../../../app/src/device/files/photoFiles';
export { saveToGallery } from '../../../app/src/device/gallery';
export { newId } from '../../../app/src/device/newId';
export { claimInstance } from '../../../app/src/device/soleInstance';
export { cacheStore as cache } from '../../../app/src/device/stores/cacheStore';
export { keychain } from '../../../app/src/device/stores/keychain';
export { workStore as work } from '../../../app/src/device/stores/workStore';
export { captureBurst } from './captureBurst';
