import type { Page } from '@playwright/test';

/** The paths of the photo files that the browser build holds, such as `saved/<user>/<session>/<photo>.photo.jpg`. */
export const storedPhotoFiles = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('work-photos-photos');
        opening.onsuccess = () => {
          const reading = opening.result
            .transaction('photos')
            .objectStore('photos')
            .getAllKeys();
          reading.onsuccess = () => resolve(reading.result.map(String));
        };
      }),
  );
