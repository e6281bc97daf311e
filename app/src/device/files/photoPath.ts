import type { PhotoFile, PhotoFolder, PhotoPart } from '../ports';

export const userPath = (folder: PhotoFolder, userId: string) =>
  `${folder}/${userId}/`;

/** The extension matters: iOS takes an upload's type from it. */
export const photoPath = (file: PhotoFile) =>
  `${userPath(file.folder, file.userId)}${file.sessionId}/${file.photoId}.${file.part}.jpg`;

const pathEnd = /([^/]+)\/([^/]+)\.(shot|photo|thumbnail)\.jpg$/;

/** Null for a file that is not one of ours. */
export const parsePhotoPath = (
  folder: PhotoFolder,
  userId: string,
  path: string,
): PhotoFile | null => {
  const [, sessionId, photoId, part] = pathEnd.exec(path) ?? [];
  return sessionId && photoId
    ? { folder, userId, sessionId, photoId, part: part as PhotoPart }
    : null;
};
