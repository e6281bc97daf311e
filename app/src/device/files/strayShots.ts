import { File, Paths } from 'expo-file-system';
import { z } from 'zod';
import { newId } from '../newId';
import type { ShotOwner } from '../ports';
import { cacheFolders } from './cacheFolders';
import { listIfPresent } from './ifPresent';
import { isWholeJpeg } from './isWholeJpeg';
import { placePhoto } from './photoFolders';

// The camera writes a shot to its cache before the app hears of it. A note of
// whose it will be lets a shot that a kill or a timeout left there be rescued.

const ownerNote = () => new File(Paths.document, 'camera-owner.txt');
const noteParts = z.tuple([z.uuid(), z.uuid()]);
const readNote = () => (ownerNote().exists ? ownerNote().textSync() : '');

/** Moves whole shots from the camera's cache to the pending folder, where the next launch finds them. */
export const rescueStrayShots = () => {
  const owner = noteParts.safeParse(readNote().split('/')).data;
  if (!owner) return;
  const [userId, sessionId] = owner;
  for (const entry of listIfPresent(cacheFolders.camera())) {
    if (entry instanceof File && isWholeJpeg(entry))
      placePhoto(entry, {
        folder: 'pending',
        userId,
        sessionId,
        photoId: newId(),
        part: 'shot',
      });
  }
};

export const noteShotOwner = ({ userId, sessionId }: ShotOwner) => {
  const note = `${userId}/${sessionId}`;
  if (note === readNote()) return;
  rescueStrayShots();
  ownerNote().write(note);
};
